import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { selectBinSummary } from '../../store/counts/binSelectors';
import { selectBulkBooking } from '../../store/counts/selectors';
import { setBulkBooking } from '../../store/counts/slice';
import { shadows, spacing } from '../../theme';
import { STATE_APPEARANCES } from './line/LineBadge';
import { NextBinButton } from './NextBinButton';

/** Reports a bulk booking as it proceeds, and offers the next bin. */
export function BinFinishedCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isHandheld } = useLayout();
  const bulkBooking = useSelector(selectBulkBooking);
  const queuedCount = useSelector(state => selectBinSummary(state).queuedCount);
  const failedCount = useSelector(state => selectBinSummary(state).failedCount);

  if (bulkBooking === null) {
    return null;
  }
  const { lineCount, skippedCount } = bulkBooking;

  function getOutcome() {
    if (failedCount > 0) {
      return {
        state: 'failed',
        title: t('stockTake.finished.failed', { count: failedCount }),
      };
    }
    if (queuedCount > 0) {
      return {
        state: 'queued',
        title: t('stockTake.finished.queued', { count: queuedCount }),
      };
    }
    return {
      state: 'booked',
      title: t('stockTake.finished.booked', { count: lineCount }),
    };
  }

  const { state, title } = getOutcome();
  const { icon, tone } = STATE_APPEARANCES[state];

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {isHandheld ? (
          <Icon name={icon} color={tone} />
        ) : (
          <IconTile icon={icon} tone={tone} />
        )}
        <View accessible aria-live="polite" style={styles.texts}>
          <Text variant="screenTitle">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {skippedCount === 0
              ? t('stockTake.finished.complete')
              : t('stockTake.finished.skipped', { count: skippedCount })}
          </Text>
        </View>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={() => dispatch(setBulkBooking(null))}
        />
      </View>
      <NextBinButton variant="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    margin: spacing.sm,
    padding: spacing.md,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, paddingLeft: spacing.md },
});
