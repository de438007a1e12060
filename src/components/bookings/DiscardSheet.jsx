import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { cancelDiscard, confirmDiscard } from '../../store/outbox/actions';
import { Banner } from '../Banner';
import { ConfirmSheet } from '../ConfirmSheet';
import { BookingSummary } from './BookingSummary';

/** `prompt` is the result of `selectDiscardPrompt`. */
export function DiscardSheet({
  prompt: { bookings, isChecking, mayBeBooked },
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const count = bookings.length;

  // The prompt holds its bookings back, so it must not outlive its screen.
  useEffect(() => () => dispatch(cancelDiscard()), [dispatch]);

  return (
    <ConfirmSheet
      icon="trash-can-outline"
      tone="error"
      title={t('outbox.discardTitle', { count })}
      text={t('outbox.discardText', { count })}
      cancelLabel={t('outbox.keep')}
      confirmLabel={isChecking ? t('outbox.checking') : t('outbox.discard')}
      isDestructive
      isBusy={isChecking}
      onConfirm={() => dispatch(confirmDiscard())}
      onClose={() => dispatch(cancelDiscard())}
    >
      {count === 1 && <BookingSummary booking={bookings[0]} />}
      {mayBeBooked && (
        <Banner
          isInline
          tone={isChecking ? 'info' : 'warning'}
          icon={isChecking ? 'cloud-search-outline' : 'alert-outline'}
          text={
            isChecking
              ? t('outbox.checkingText')
              : t('outbox.mayBeBooked', { count })
          }
        />
      )}
    </ConfirmSheet>
  );
}
