import notifee, { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createOperationQueue } from '../createOperationQueue';
import { displayNotification } from './displayNotification';

export const SERVICE_NOTIFICATION_ID = 'foreground-service';

async function startService({ title, body, channelName }) {
  if (Platform.OS !== 'android') {
    return;
  }
  await displayNotification({
    id: SERVICE_NOTIFICATION_ID,
    title,
    body,
    channel: {
      id: 'connection',
      name: channelName,
      importance: AndroidImportance.LOW,
      badge: false,
      vibration: false,
    },
    // AndroidManifest.xml declares the service type.
    androidOptions: {
      asForegroundService: true,
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
    },
  });
}

/** The Android service that keeps the process, its timers and its socket running in the background. */
export function createForegroundService() {
  // A start makes two native calls. A stop between them would leave the service running.
  const enqueueOperation = createOperationQueue();

  // The service runs until this promise settles or stopForegroundService is called.
  notifee.registerForegroundService(() => new Promise(() => {}));

  return {
    startForegroundService: content =>
      enqueueOperation(() => startService(content)),
    stopForegroundService: () =>
      enqueueOperation(() => notifee.stopForegroundService()),
  };
}
