import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { MAX_BATCH_SIZE } from '../../domain/batching';
import { useLayout } from '../../hooks/useLayout';
import { selectBinsById } from '../../store/catalog/selectors';
import { spacing } from '../../theme';

// Below a longer table, the skipped lines are out of view.
const MAX_VISIBLE_LINES = 3;
const MAX_VISIBLE_HANDHELD_LINES = 1;

/** What to know before booking, above the table. */
export function ReviewNotes({ review, nextBinId }) {
  const { t } = useTranslation();
  const { isHandheld } = useLayout();
  const maxVisibleLines = isHandheld
    ? MAX_VISIBLE_HANDHELD_LINES
    : MAX_VISIBLE_LINES;
  const nextBin = useSelector(selectBinsById).get(nextBinId);
  const lineCount = review.countedLines.length;
  const skippedCount = review.skippedLines.length;

  const notes = [
    lineCount > maxVisibleLines &&
      skippedCount > 0 && {
        tone: 'warning',
        icon: 'debug-step-over',
        text: t('bookingReview.skippedNote', { count: skippedCount }),
      },
    lineCount > MAX_BATCH_SIZE && {
      tone: 'info',
      icon: 'layers-outline',
      text: t('bookingReview.batches', {
        count: Math.ceil(lineCount / MAX_BATCH_SIZE),
        batchSize: MAX_BATCH_SIZE,
      }),
    },
    nextBin && {
      tone: 'info',
      icon: 'arrow-right',
      text: t('bookingReview.nextBin', { bin: nextBin.code }),
    },
  ].filter(Boolean);

  return notes.map(note => (
    <View key={note.icon} style={styles.note}>
      <Banner isInline {...note} />
    </View>
  ));
}

const styles = StyleSheet.create({ note: { marginBottom: spacing.sm } });
