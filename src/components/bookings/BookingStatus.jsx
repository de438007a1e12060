import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters';
import { selectIsOnline } from '../../store/device/selectors';
import { selectIsSessionExpired } from '../../store/session/selectors';
import { Text } from '../Text';
import { BookingError } from './BookingError';
import { RetryCountdown } from './RetryCountdown';

/** Says why a booking has failed, or what it is waiting for. */
export function BookingStatus({ entry, isHeld }) {
  const { t } = useTranslation();
  const { booking, isOutdated } = entry;

  if (booking.state !== 'failed') {
    return (
      !isHeld && (
        <StatusText>
          <QueueStatus entry={entry} />
        </StatusText>
      )
    );
  }
  return (
    <>
      <BookingError booking={booking} />
      {isOutdated && <StatusText>{t('outbox.outdated')}</StatusText>}
      {booking.mayBeBooked && (
        <StatusText>{t('outbox.retriesStopped')}</StatusText>
      )}
    </>
  );
}

function StatusText({ children }) {
  return (
    <Text variant="secondary" color="textSecondary">
      {children}
    </Text>
  );
}

function QueueStatus({ entry: { booking, isBlocked, retryTime } }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOnline = useSelector(selectIsOnline);
  const isSessionExpired = useSelector(selectIsSessionExpired);

  if (booking.state === 'sending') {
    return t('outbox.waiting.response');
  }
  if (!isOnline) {
    return t('outbox.waiting.connection');
  }
  if (isSessionExpired) {
    return t('outbox.waiting.signIn');
  }
  if (isBlocked) {
    return t('outbox.waiting.earlierBooking');
  }
  if (retryTime === null) {
    return t('outbox.waiting.queue');
  }
  return (
    <>
      {booking.error && `${formatError(booking.error)}\n`}
      <RetryCountdown key={retryTime} retryTime={retryTime} />
    </>
  );
}
