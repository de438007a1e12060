import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { setCount } from '../../store/counts/actions';
import { spacing } from '../../theme';

export const SkippedRow = memo(function SkippedRow({ line, ...rowProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatNumber } = useFormatters();
  const { id: itemId, number, description, isTracked } = line.item;

  return (
    <ListRow
      title={description}
      subtitle={t('bookingReview.skippedDetails', {
        number,
        systemQty: formatNumber(line.systemQty),
      })}
      trailing={
        isTracked ? (
          <Badge
            tone="neutral"
            icon="lock-outline"
            label={t('stockTake.states.tracked')}
          />
        ) : (
          <Button
            variant="text"
            isCompact
            label={t('bookingReview.countZero')}
            aria-label={t('bookingReview.countZeroOf', { description })}
            onPress={() => dispatch(setCount({ itemId, countedQty: 0 }))}
          />
        )
      }
      style={styles.row}
      {...rowProps}
    />
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
