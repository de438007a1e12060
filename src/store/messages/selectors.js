import { createSelector } from '@reduxjs/toolkit';

import { selectSession } from '../session/selectors';
import {
  selectCurrentWarehouse,
  selectWarehouses,
} from '../warehouses/selectors';

export const selectInbox = state => state.messages.inbox;

export const selectMessages = state => selectInbox(state).messages;

export const selectUnreadIds = createSelector(selectMessages, messages =>
  messages.filter(({ read }) => !read).map(({ id }) => id),
);

export const selectUnreadCount = state => selectUnreadIds(state).length;

/** Returns the messages that still need a toast or a notification, oldest first. */
export const selectUnannouncedMessages = createSelector(
  selectMessages,
  messages => messages.filter(({ isAnnounced }) => !isAnnounced).reverse(),
);

export const selectDraft = state => state.messages.draft;

export function selectDraftWarehouse(state) {
  const { warehouseId } = selectDraft(state);
  return (
    selectWarehouses(state).find(({ id }) => id === warehouseId) ??
    selectCurrentWarehouse(state)
  );
}

export function selectLastSentMessage(state) {
  const userId = selectSession(state)?.userId;
  return (
    selectDraft(state).sentMessage ??
    selectMessages(state).find(({ senderId }) => senderId === userId) ??
    null
  );
}
