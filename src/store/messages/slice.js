import { combineReducers } from '@reduxjs/toolkit';

import { draftReducer } from './draftSlice';
import { inboxReducer } from './inboxSlice';

export const messagesReducer = combineReducers({
  draft: draftReducer,
  inbox: inboxReducer,
});
