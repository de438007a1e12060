import { createSelector } from '@reduxjs/toolkit';

import { selectIsOnline } from '../../store/device/selectors';
import { selectOutboxEntries } from '../../store/outbox/selectors';
import {
  selectCanCallServer,
  selectIsSessionExpired,
} from '../../store/session/selectors';

export const selectNeedsSignIn = state =>
  selectIsSessionExpired(state) && selectIsOnline(state);

/** Returns the set of bookings on which a retry has an effect: failed ones, and those with a timer. */
export const selectRetryableLocalIds = createSelector(
  selectOutboxEntries,
  selectCanCallServer,
  (entries, canCallServer) =>
    new Set(
      entries
        .filter(
          ({ booking, canRetry, retryTime }) =>
            canRetry &&
            (booking.state === 'failed' ||
              (retryTime !== null && canCallServer)),
        )
        .map(({ booking }) => booking.localId),
    ),
);
