import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { QuantityStepper } from '../../components/quantity/QuantityStepper';
import { Text } from '../../components/Text';
import { stepQuantity } from '../../domain/quantity';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

export function QuantityCard({
  item,
  form,
  availableQty,
  error,
  onOpenKeypad,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { quantity } = form.values;
  const pack = item.barcodes.find(({ packQty }) => packQty > 1);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <Text variant="bodyBold" numberOfLines={3}>
            {item.description}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {item.number}
            {pack &&
              ` · ${t('moveStock.packSize', { quantity: formatNumber(pack.packQty) })}`}
          </Text>
        </View>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('moveStock.changeItem')}
          onPress={form.clearItem}
        />
      </View>
      <QuantityStepper
        quantity={quantity}
        unit={item.unit}
        onStep={change =>
          form.updateValues({ quantity: stepQuantity(quantity, change) })
        }
        onPress={onOpenKeypad}
      />
      {error && (
        <Banner isInline tone="error" icon="alert-circle" text={error} />
      )}
      {availableQty > 0 && (
        <Button
          variant="text"
          isCompact
          label={t('moveStock.moveAll', {
            quantity: formatNumber(availableQty),
          })}
          onPress={() => form.updateValues({ quantity: availableQty })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
