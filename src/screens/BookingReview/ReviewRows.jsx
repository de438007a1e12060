import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Difference } from '../../components/Difference';
import { Text } from '../../components/Text';
import { calculateDifference, isLargeDifference } from '../../domain/quantity';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { TableRow } from './TableRow';

export function HeaderRow({ isStacked }) {
  const { t } = useTranslation();
  const renderTitle = title => (
    <Text variant="badge" color="textSecondary">
      {title}
    </Text>
  );
  const titles = [
    t('bookingReview.columns.system'),
    t('bookingReview.columns.counted'),
    t('bookingReview.columns.difference'),
  ];

  return (
    <TableRow
      isFirst
      isShaded
      isStacked={isStacked}
      cells={titles.map(renderTitle)}
    >
      {!isStacked && renderTitle(t('bookingReview.columns.item'))}
    </TableRow>
  );
}

export const CountedRow = memo(function CountedRow({ line, isStacked }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const { description, number, unit } = line.item;

  return (
    <QuantityRow name={description} quantities={line} isStacked={isStacked}>
      <Text variant="secondary" color="textSecondary">
        {`${number} · ${formatUnit(unit)}`}
      </Text>
      {isLargeDifference(line.systemQty, line.countedQty) && (
        <View style={styles.badge}>
          <Badge
            tone="warning"
            icon="alert"
            label={t('bookingReview.largeDifference')}
          />
        </View>
      )}
    </QuantityRow>
  );
});

export function TotalRows({ totals, isStacked }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();

  return totals.map((total, index) => (
    <QuantityRow
      key={total.unit}
      name={t('bookingReview.total', { unit: formatUnit(total.unit) })}
      quantities={total}
      isShaded
      isLast={index === totals.length - 1}
      isStacked={isStacked}
    />
  ));
}

function QuantityRow({ name, quantities, children, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDifference, formatNumber } = useFormatters();
  const systemQty = formatNumber(quantities.systemQty);
  const countedQty = formatNumber(quantities.countedQty);
  const difference = calculateDifference(
    quantities.systemQty,
    quantities.countedQty,
  );

  return (
    <TableRow
      accessible
      aria-label={t('bookingReview.rowLabel', {
        name,
        systemQty,
        countedQty,
        difference: formatDifference(difference),
      })}
      cells={[
        <Text color="textSecondary">{systemQty}</Text>,
        <Text variant="bodyBold">{countedQty}</Text>,
        <Difference variant="bodyBold" value={difference} />,
      ]}
      {...rowProps}
    >
      <Text variant="bodyBold" numberOfLines={3}>
        {name}
      </Text>
      {children}
    </TableRow>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start', marginVertical: spacing.xs },
});
