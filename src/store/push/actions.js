import { createAction } from '@reduxjs/toolkit';

/** The payload is an event of the current warehouse from `PushService.onMessage`. */
export const receivePushEvent = createAction('push/receivePushEvent');

/** Returns a saga pattern for push events of `type`. */
export function matchPushEvent(type) {
  return action =>
    receivePushEvent.match(action) && action.payload.type === type;
}
