import { Trans } from 'react-i18next';

import { Text } from '../../components/Text';
import { isBooked } from '../../domain/booking';
import { useFormatters } from '../../hooks/useFormatters';

export function CountDetails({ booking }) {
  const { formatDateTime, formatNumber } = useFormatters();

  return (
    <Text variant="secondary" color="textSecondary">
      {`${booking.item.number} · ${booking.binCode} · `}
      <Trans
        i18nKey={
          isBooked(booking) ? 'corrections.bookedQty' : 'corrections.queuedQty'
        }
        values={{ quantity: formatNumber(booking.quantity) }}
        components={{ bold: <Text variant="label" /> }}
      />
      {` · ${formatDateTime(booking.createdAt)}`}
    </Text>
  );
}
