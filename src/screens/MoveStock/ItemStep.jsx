import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Screen } from '../../components/Screen';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { CameraButton } from '../../scanner/CameraButton';
import { CameraPanel } from '../../scanner/CameraPanel';
import { selectIsCameraEnabled } from '../../store/preferences/selectors';
import { BinOptionRow } from './BinOptionRow';
import { BinSheet } from './BinSheet';
import { StockList } from './StockList';

/** Chooses the item to move from the source bin. */
export function ItemStep({ form, isCameraOpen, onToggleCamera }) {
  const { t } = useTranslation();
  const isCameraEnabled = useSelector(selectIsCameraEnabled);
  // Above the keyboard, the search results need the height of the camera and the footer.
  const isCameraOffered = !useIsKeyboardVisible() && isCameraEnabled;
  const [isChoosingBin, setIsChoosingBin] = useState(false);
  const { binId } = form.values;

  return (
    <Screen
      title={t('moveStock.title')}
      sheet={
        isChoosingBin && (
          <BinSheet
            form={form}
            field="binId"
            onClose={() => setIsChoosingBin(false)}
          />
        )
      }
      footer={
        isCameraOffered && (
          <CameraButton
            label={t('moveStock.scanItem')}
            isMain
            isOpen={isCameraOpen}
            onToggle={onToggleCamera}
          />
        )
      }
    >
      {isCameraOffered && isCameraOpen && (
        <CameraPanel hint={t('moveStock.itemHint')} onClose={onToggleCamera} />
      )}
      <StockList
        key={binId}
        binId={binId}
        binRow={
          <BinOptionRow
            binId={binId}
            icon="export"
            onPress={() => setIsChoosingBin(true)}
          />
        }
        onSelect={form.setItem}
      />
    </Screen>
  );
}
