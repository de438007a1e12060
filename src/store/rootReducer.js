import { binStatusReducer } from './binStatus/slice';
import { catalogReducer } from './catalog/slice';
import { countProgressReducer } from './countProgress/slice';
import { countsReducer } from './counts/slice';
import { deviceReducer } from './device/slice';
import { feedbackReducer } from './feedback/slice';
import { itemSearchReducer } from './itemSearch/slice';
import { messagesReducer } from './messages/slice';
import { outboxReducer } from './outbox/slice';
import { preferencesReducer } from './preferences/slice';
import { sessionReducer } from './session/slice';
import { startupReducer } from './startup/slice';
import { warehousesReducer } from './warehouses/slice';

export const rootReducer = {
  binStatus: binStatusReducer,
  outbox: outboxReducer,
  catalog: catalogReducer,
  countProgress: countProgressReducer,
  counts: countsReducer,
  device: deviceReducer,
  feedback: feedbackReducer,
  itemSearch: itemSearchReducer,
  messages: messagesReducer,
  preferences: preferencesReducer,
  session: sessionReducer,
  startup: startupReducer,
  warehouses: warehousesReducer,
};
