import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { CatalogProgress } from '../../components/CatalogProgress';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { useOpenBin } from '../../navigation/useOpenBin';
import { CameraPanel } from '../../scanner/CameraPanel';
import { useCameraStatus } from '../../scanner/useCameraStatus';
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
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  useScanner({ onScan: useBinScan(openBin) });

  return (
    <Screen
      title={t('binPicker.title', { warehouse: warehouse.code })}
      footer={
        isCameraEnabled && (
          <CameraButton isOpen={isCameraOpen} onChange={setIsCameraOpen} />
        )
      }
    >
      {isCameraEnabled && isCameraOpen && (
        <CameraPanel hint={t('binPicker.scanHint')} />
      )}
      <BinTabs onSelect={openBin} />
      <CatalogProgress />
    </Screen>
  );
}

function CameraButton({ isOpen, onChange }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const status = useCameraStatus();

  if (isOpen) {
    return (
      <Button
        variant="secondary"
        icon="close"
        label={t('binPicker.closeCamera')}
        onPress={() => onChange(false)}
      />
    );
  }
  if (status === 'denied') {
    return (
      <Button
        variant="secondary"
        icon="cog-outline"
        label={t('scanner.enableCamera')}
        onPress={() => camera.openSettings()}
      />
    );
  }
  return (
    <Button
      icon="barcode-scan"
      label={t('binPicker.scan')}
      onPress={() => onChange(true)}
    />
  );
}
