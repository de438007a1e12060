import { createSlice, original } from '@reduxjs/toolkit';

import { isResumeAction } from '../device/slice';
import { startSession } from '../session/slice';

// The reducers read `original(state)`, because a draft of each stored booking would be slow.
const slice = createSlice({
  name: 'outbox',
  initialState: {
    // The outbox and the booked history of every user of this device, oldest first.
    bookings: [],
    // The timestamp of the next attempt of each waiting booking, by `localId`.
    retryTimes: {},
    // {localIds, isChecking} or null.
    discardPrompt: null,
    arePreviousBookingsReleased: false,
    // {requestId, isSaved} of the latest correction or transfer, or null.
    saveResult: null,
  },
  reducers: {
    setBookings(state, { payload: changedBookings }) {
      const allBookings = [...original(state).bookings, ...changedBookings];
      const bookingsBySequence = new Map(
        allBookings.map(booking => [booking.sequence, booking]),
      );
      state.bookings = [...bookingsBySequence.values()];
    },
    removeBookings(state, { payload: removedBookings }) {
      const sequences = new Set(
        removedBookings.map(({ sequence }) => sequence),
      );
      state.bookings = original(state).bookings.filter(
        ({ sequence }) => !sequences.has(sequence),
      );
    },
    /** Resets what only a running saga can end: a request, a retry timer and a discard prompt. */
    resetRunningTasks(state) {
      state.bookings = original(state).bookings.map(booking =>
        booking.state === 'sending'
          ? { ...booking, state: 'pending' }
          : booking,
      );
      state.retryTimes = {};
      state.discardPrompt = null;
    },
    startRetryWait(state, { payload: { localIds, retryTime } }) {
      for (const localId of localIds) {
        state.retryTimes[localId] = retryTime;
      }
    },
    /** With `retryTime`, it ends only that wait, and not one that has replaced it. */
    endRetryWait(state, { payload: { localIds, retryTime } }) {
      for (const localId of localIds) {
        if (
          retryTime === undefined ||
          state.retryTimes[localId] === retryTime
        ) {
          delete state.retryTimes[localId];
        }
      }
    },
    setDiscardPrompt(state, { payload: discardPrompt }) {
      state.discardPrompt = discardPrompt;
    },
    setSaveResult(state, { payload: saveResult }) {
      state.saveResult = saveResult;
    },
    /** Lets the outbox send other users' bookings with the current session. */
    releasePreviousBookings(state) {
      state.arePreviousBookingsReleased = true;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(startSession, state => {
        state.arePreviousBookingsReleased = false;
        state.retryTimes = {};
      })
      .addMatcher(isResumeAction, state => {
        state.retryTimes = {};
      });
  },
});

export const {
  setBookings,
  removeBookings,
  resetRunningTasks,
  startRetryWait,
  endRetryWait,
  setDiscardPrompt,
  setSaveResult,
  releasePreviousBookings,
} = slice.actions;
export const outboxReducer = slice.reducer;
