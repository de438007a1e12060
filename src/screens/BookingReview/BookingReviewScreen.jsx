import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../hooks/useLayout';
import { usePromptScanner } from '../../scanner/useScanner';
import { selectCurrentBin } from '../../store/catalog/selectors';
import { bookBin } from '../../store/counts/actions';
import { spacing } from '../../theme';
import { LargeDifferencesSheet } from './LargeDifferencesSheet';
import { ReviewList } from './ReviewList';
import { ReviewNotes } from './ReviewNotes';
import { ReviewStats } from './ReviewStats';
import { selectReview } from './selectReview';

/** With the route parameter `nextBinId`, that bin opens after the booking. */
export function BookingReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isHandheld } = useLayout();
  const nextBinId = route.params?.nextBinId;
  const bin = useSelector(selectCurrentBin);
  const review = useSelector(selectReview);
  const { countedLines, skippedLines, largeDifferenceLines } = review;
  const [isConfirming, setIsConfirming] = useState(false);
  // A scan would change the lines under review, so it is refused as in a prompt.
  usePromptScanner({});

  function bookLines() {
    dispatch(bookBin({ nextBinId }));
    navigation.popTo('StockTake');
  }

  return (
    <Screen
      title={t('bookingReview.title', { bin: bin?.code })}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={() => navigation.popTo('StockTake')}
            style={styles.backButton}
          />
          <Button
            icon={!isHandheld && 'check'}
            label={t('bookingReview.book', { count: countedLines.length })}
            disabled={countedLines.length === 0}
            onPress={
              largeDifferenceLines.length > 0
                ? () => setIsConfirming(true)
                : bookLines
            }
            style={styles.bookButton}
          />
        </View>
      }
      sheet={
        isConfirming && (
          <LargeDifferencesSheet
            lines={largeDifferenceLines}
            onConfirm={bookLines}
            onClose={() => setIsConfirming(false)}
          />
        )
      }
    >
      <ReviewStats lines={countedLines} />
      <ReviewList
        header={<ReviewNotes review={review} nextBinId={nextBinId} />}
        countedLines={countedLines}
        skippedLines={skippedLines}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  backButton: { minWidth: '24%' },
  bookButton: { flex: 1 },
});
