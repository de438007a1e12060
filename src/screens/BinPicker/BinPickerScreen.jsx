import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CatalogProgress } from '../../components/CatalogProgress';
import { Screen } from '../../components/Screen';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useOpenBin } from '../../navigation/useOpenBin';
import { CameraButton } from '../../scanner/CameraButton';
import { CameraPanel } from '../../scanner/CameraPanel';
import { useScanner } from '../../scanner/useScanner';
import { selectIsCameraEnabled } from '../../store/preferences/selectors';
import { selectCurrentWarehouse } from '../../store/warehouses/selectors';
import { BinTabs } from './BinTabs';
import { useBinScan } from './useBinScan';

export function BinPickerScreen() {
  const { t } = useTranslation();
  const openBin = useOpenBin();
  const warehouse = useSelector(selectCurrentWarehouse);
  const isCameraEnabled = useSelector(selectIsCameraEnabled);
  // Above the keyboard, the search results need the height of the camera and the footer.
  const isCameraOffered = !useIsKeyboardVisible() && isCameraEnabled;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  useScanner({ onScan: useBinScan(openBin) });

  return (
    <Screen
      title={t('binPicker.title', { warehouse: warehouse.code })}
      footer={
        isCameraOffered && (
          <CameraButton
            label={t('binPicker.scan')}
            isMain
            isOpen={isCameraOpen}
            onToggle={() => setIsCameraOpen(!isCameraOpen)}
          />
        )
      }
    >
      {isCameraOffered && isCameraOpen && (
        <CameraPanel
          hint={t('binPicker.scanHint')}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
      <BinTabs onSelect={openBin} />
      <CatalogProgress />
    </Screen>
  );
}
