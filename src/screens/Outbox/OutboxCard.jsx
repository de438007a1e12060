import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { BookingCard } from '../../components/bookings/BookingCard';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { recountBooking } from '../../store/counts/actions';
import { retryBookings } from '../../store/outbox/actions';

export function OutboxCard({ entry, isRetryable, onBookAnyway }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const { booking, isOutdated, canRecount, canBookAnyway } = entry;

  function startRecount() {
    dispatch(recountBooking(booking.localId));
    openScreen('StockTake');
  }

  const bookAnywayAction = {
    label: t('outbox.bookAnyway'),
    onPress: () => onBookAnyway(booking),
  };
  const recountAction = {
    icon: 'counter',
    label: t('outbox.recount'),
    isMain: true,
    onPress: startRecount,
  };
  const retryAction = {
    icon: 'refresh',
    label: t('outbox.retry'),
    isMain: true,
    disabled: !isRetryable,
    onPress: () => dispatch(retryBookings([booking.localId])),
  };

  function listActions() {
    if (canBookAnyway) {
      return [bookAnywayAction, recountAction];
    }
    if (canRecount) {
      return [recountAction];
    }
    return isOutdated ? [] : [retryAction];
  }

  return <BookingCard entry={entry} actions={listActions()} />;
}
