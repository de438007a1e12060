import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { selectIsOnline } from '../../store/device/selectors';
import { requestDiscard, retryBookings } from '../../store/outbox/actions';
import { releasePreviousBookings } from '../../store/outbox/slice';
import { endPostponement } from '../../store/session/slice';

const listEntries = sections => sections.flatMap(({ data }) => data);

const listLocalIds = entries => entries.map(({ booking }) => booking.localId);

export function PreviousBookingActions({ sections }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const entries = listEntries(sections);
  const sendableEntries = listEntries(
    sections.filter(({ isOtherTenant }) => !isOtherTenant),
  ).filter(({ canRetry }) => canRetry);
  const isSending = entries.some(({ booking }) => booking.state === 'sending');

  function sendBookings() {
    // If the session has expired meanwhile, this shows its sign-in prompt again.
    dispatch(endPostponement());
    dispatch(retryBookings(listLocalIds(sendableEntries)));
    dispatch(releasePreviousBookings());
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('previousBookings.discardAll')}
        disabled={isSending}
        onPress={() => dispatch(requestDiscard(listLocalIds(entries)))}
      />
      {(isSending || sendableEntries.length > 0) && (
        <Button
          label={
            isSending
              ? t('previousBookings.sending')
              : t('previousBookings.send', { count: sendableEntries.length })
          }
          isBusy={isSending}
          disabled={!isOnline}
          onPress={sendBookings}
        />
      )}
    </ButtonRow>
  );
}
