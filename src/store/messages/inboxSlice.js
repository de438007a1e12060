import { createSlice } from '@reduxjs/toolkit';

// Each message, newest first, has the server's fields and the flags `read` and `isAnnounced`.
const initialState = {
  messages: [],
  isLoaded: false,
  isLoading: false,
  error: null,
};

function compareNewestFirst(first, second) {
  return Date.parse(second.sentAt) - Date.parse(first.sentAt);
}

function updateMessages(state, messageIds, changes) {
  const idSet = new Set(messageIds);
  state.messages
    .filter(({ id }) => idSet.has(id))
    .forEach(message => Object.assign(message, changes));
}

const slice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    clearInbox: () => initialState,
    /** Ignores known messages, since the socket and a refresh can both deliver the same one. */
    addMessages(state, { payload: messages }) {
      const knownIds = new Set(state.messages.map(({ id }) => id));
      const newMessages = messages.filter(({ id }) => !knownIds.has(id));
      if (newMessages.length > 0) {
        state.messages = [...newMessages, ...state.messages].sort(
          compareNewestFirst,
        );
      }
    },
    refreshMessages(state) {
      state.isLoading = true;
      state.error = null;
    },
    finishMessageRefresh(state, { payload: { expiredIds } }) {
      state.messages = state.messages.filter(
        ({ id }) => !expiredIds.includes(id),
      );
      state.isLoaded = true;
      state.isLoading = false;
    },
    failMessageRefresh(state, { payload: error }) {
      state.isLoading = false;
      state.error = error;
    },
    markMessagesRead(state, { payload: messageIds }) {
      updateMessages(state, messageIds, { read: true });
    },
    markMessagesAnnounced(state, { payload: messageIds }) {
      updateMessages(state, messageIds, { isAnnounced: true });
    },
  },
});

export const {
  clearInbox,
  addMessages,
  refreshMessages,
  finishMessageRefresh,
  failMessageRefresh,
  markMessagesRead,
  markMessagesAnnounced,
} = slice.actions;
export const inboxReducer = slice.reducer;
