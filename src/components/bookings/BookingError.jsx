import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Text } from '../Text';

export function BookingError({ booking: { error, item } }) {
  const { t } = useTranslation();
  const { formatDateTime, formatError, formatQuantity } = useFormatters();

  function formatMovement({ quantityChange, occurredAt }) {
    const values = {
      quantity: formatQuantity(Math.abs(quantityChange), item.unit),
      time: formatDateTime(occurredAt),
    };
    return quantityChange < 0
      ? t('outbox.stockRemoved', values)
      : t('outbox.stockAdded', values);
  }

  return (
    <Text variant="secondary" color="error">
      {error.code === 'stock_moved'
        ? formatMovement(error.movement)
        : formatError(error)}
    </Text>
  );
}
