import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createForegroundService } from './createForegroundService';
import { createPressEvents } from './createPressEvents';
import { displayNotification } from './displayNotification';

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

function openSettings() {
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

function showNotification({ channelName, ...content }) {
  return displayNotification({
    ...content,
    channel: {
      id: 'messages',
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    androidOptions: { showTimestamp: true },
  });
}

/**
 * Call this once, while the bundle loads: Android delivers background events without mounting the app.
 *
 * @returns {import('../types').Notifications}
 */
export function createNotifications() {
  return {
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    openSettings,
    showNotification,
    ...createPressEvents(),
    ...createForegroundService(),
  };
}
