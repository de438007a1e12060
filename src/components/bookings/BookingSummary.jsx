import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { ItemHeading } from '../ItemHeading';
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
    <ItemHeading
      item={item}
      trailing={badge}
      details={
        <>
          {`${item.number} · ${binCode} · `}
          <Text variant="label">{getQuantityText()}</Text>
          {` · ${formatDateTime(booking.countedAt)}`}
        </>
      }
    />
  );
}
