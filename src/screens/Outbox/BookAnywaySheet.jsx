import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { BookingError } from '../../components/bookings/BookingError';
import { BookingSummary } from '../../components/bookings/BookingSummary';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { bookAnyway } from '../../store/outbox/actions';

export function BookAnywaySheet({ booking, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatQuantity } = useFormatters();
  const quantity = formatQuantity(booking.quantity, booking.item.unit);

  function confirmBooking() {
    dispatch(bookAnyway(booking.localId));
    onClose();
  }

  return (
    <ConfirmSheet
      icon="alert-outline"
      tone="warning"
      title={t('outbox.bookAnywayTitle')}
      text={t('outbox.bookAnywayText', { quantity, bin: booking.binCode })}
      confirmLabel={t('outbox.bookAnywayConfirm', { quantity })}
      onConfirm={confirmBooking}
      onClose={onClose}
    >
      <BookingSummary booking={booking} />
      <BookingError booking={booking} />
    </ConfirmSheet>
  );
}
