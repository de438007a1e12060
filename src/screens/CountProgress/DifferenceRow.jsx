import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Difference } from '../../components/Difference';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { RecountButton } from './RecountButton';

export const DifferenceRow = memo(function DifferenceRow({
  line,
  ...rowPosition
}) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity, formatDateTime } = useFormatters();
  const { isHandheld } = useLayout();
  const { binCode, description, unit, difference, counts } = line;
  const latestCount = counts[counts.length - 1];
  const recountButton = !line.isRecountRequested && (
    <RecountButton line={line} countId={latestCount.id} />
  );

  function describeCount({ countedBy, countedQty, bookedAt }, index) {
    const values = {
      name: countedBy,
      quantity: formatNumber(countedQty),
      time: formatDateTime(bookedAt),
    };
    if (counts.length === 1) {
      return t('countProgress.onlyCount', values);
    }
    return index === 0
      ? t('countProgress.firstCount', values)
      : t('countProgress.laterCount', values);
  }

  return (
    <ListRow
      role="listitem"
      title={description}
      trailing={!isHandheld && recountButton}
      {...rowPosition}
    >
      <View style={styles.row}>
        <Text variant="secondary" style={styles.quantities}>
          {binCode} · {formatNumber(counts[0].systemQty)} →{' '}
          {formatQuantity(latestCount.countedQty, unit)}
        </Text>
        <Difference value={difference} />
      </View>
      {counts.map((count, index) => (
        <Text key={count.id} variant="secondary" color="textSecondary">
          {describeCount(count, index)}
        </Text>
      ))}
      {isHandheld && <View style={styles.row}>{recountButton}</View>}
      {line.isRecountRequested && (
        <View style={[styles.row, styles.badgeRow]}>
          <Badge
            tone="warning"
            icon="flag-outline"
            label={t('countProgress.recountPending')}
          />
        </View>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  quantities: { flexShrink: 1 },
  badgeRow: { marginTop: spacing.xs },
});
