import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { Text } from '../Text';

/** The item, the bin, the quantity and the time of a booking. */
export function BookingSummary({ booking, badge }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber, formatQuantity } = useFormatters();
  const { item, binCode, targetBinCode, previousQty } = booking;
  const quantity = formatQuantity(booking.quantity, item.unit);

  function getQuantityText() {
    switch (booking.type) {
      case 'correction':
        return t('outbox.correction', {
          previousQty: formatNumber(previousQty),
          quantity,
        });
      case 'transfer':
        return t('outbox.transfer', { quantity, bin: targetBinCode });
      default:
        return quantity;
    }
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="bodyBold" numberOfLines={2} style={styles.title}>
          {item.description}
        </Text>
        {badge}
      </View>
      <Text variant="secondary" color="textSecondary">
        {`${item.number} · ${binCode} · `}
        <Text variant="label">{getQuantityText()}</Text>
        {` · ${formatDateTime(booking.countedAt)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
