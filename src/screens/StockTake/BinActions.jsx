import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useLayout } from '../../hooks/useLayout';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { CameraButton } from '../../scanner/CameraButton';
import { useCameraStatus } from '../../scanner/useCameraStatus';
import { selectBinSummary } from '../../store/counts/binSelectors';
import { selectIsCameraEnabled } from '../../store/preferences/selectors';
import { createStyleHook, radii, sizes, spacing } from '../../theme';

/** The footer's buttons: the camera and "Bulk book". */
export function BinActions({ isCameraOpen, onToggleCamera }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const isCameraEnabled = useSelector(selectIsCameraEnabled);
  const lineCount = useSelector(state => selectBinSummary(state).unbookedCount);

  return (
    <View style={styles.row}>
      {isCameraEnabled && (
        <ScanButton isOpen={isCameraOpen} onToggle={onToggleCamera} />
      )}
      <Button
        label={
          lineCount === 0
            ? t('stockTake.bulkBook')
            : t('stockTake.bulkBookLines', { lineCount })
        }
        disabled={lineCount === 0}
        onPress={() => openScreen('BookingReview')}
        style={styles.button}
      />
    </View>
  );
}

/** A handheld has room for an icon only. There, the panel explains a denied permission. */
function ScanButton({ isOpen, onToggle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isHandheld } = useLayout();
  const isDenied = useCameraStatus() === 'denied';

  if (isHandheld) {
    const icon = isDenied ? 'camera-off-outline' : 'barcode-scan';
    return (
      <IconButton
        icon={isOpen ? 'close' : icon}
        label={isOpen ? t('stockTake.closeCamera') : t('stockTake.scan')}
        onPress={onToggle}
        style={styles.roundButton}
      />
    );
  }
  return (
    <CameraButton
      label={t('stockTake.scan')}
      isOpen={isOpen}
      onToggle={onToggle}
      style={styles.button}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
  roundButton: {
    width: sizes.mainControl,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.round,
  },
}));
