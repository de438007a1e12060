import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { CameraButton } from '../../scanner/CameraButton';
import { selectBinSummary } from '../../store/counts/binSelectors';
import { selectIsCameraEnabled } from '../../store/preferences/selectors';
import { spacing } from '../../theme';

/** The footer's buttons: the camera and "Bulk book". */
export function BinActions({ isCameraOpen, onToggleCamera }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isCameraEnabled = useSelector(selectIsCameraEnabled);
  const lineCount = useSelector(state => selectBinSummary(state).unbookedCount);

  return (
    <View style={styles.row}>
      {isCameraEnabled && (
        <CameraButton
          label={t('stockTake.scan')}
          style={styles.button}
          isOpen={isCameraOpen}
          onToggle={onToggleCamera}
        />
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
