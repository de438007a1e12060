import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { selectWarehouses } from '../../store/warehouses/selectors';
import { spacing } from '../../theme';

export function LastSentMessage({ message, selectedWarehouseId }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const otherWarehouse = useSelector(selectWarehouses).find(
    ({ id }) => id === message.warehouseId && id !== selectedWarehouseId,
  );
  const count = message.recipientCount;

  return (
    <View aria-live="polite">
      <SectionTitle>
        {otherWarehouse
          ? t('sendMessage.lastSentTo', { warehouseCode: otherWarehouse.code })
          : t('sendMessage.lastSent')}
      </SectionTitle>
      <Card style={styles.card}>
        <Text>{message.text}</Text>
        <View style={styles.status}>
          <View style={styles.badge}>
            {count > 0 ? (
              <Badge
                tone="success"
                icon="check-all"
                label={t('sendMessage.recipientCount', { count })}
              />
            ) : (
              <Badge
                tone="neutral"
                icon="check"
                label={t('sendMessage.noRecipients')}
              />
            )}
          </View>
          <Text variant="secondary" color="textSecondary">
            {formatDateTime(message.sentAt)}
          </Text>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  badge: { flexShrink: 1 },
});
