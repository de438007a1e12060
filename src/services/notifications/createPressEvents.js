import notifee, { EventType } from '@notifee/react-native';

import { SERVICE_NOTIFICATION_ID } from './createForegroundService';

/** Reports presses on message notifications. A press with no listener is kept for the next one. */
export function createPressEvents() {
  const listeners = new Set();
  let hasPendingPress = false;

  function deliverPendingPress() {
    if (hasPendingPress && listeners.size > 0) {
      hasPendingPress = false;
      listeners.forEach(listener => listener());
    }
  }

  function handlePress({ notification }) {
    if (notification.id !== SERVICE_NOTIFICATION_ID) {
      hasPendingPress = true;
      deliverPendingPress();
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // Android can emit the press that starts the process before JavaScript runs.
  notifee.getInitialNotification().then(press => press && handlePress(press));

  return {
    onNotificationPress(listener) {
      listeners.add(listener);
      deliverPendingPress();
      return () => listeners.delete(listener);
    },
  };
}
