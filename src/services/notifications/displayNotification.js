import notifee, { AndroidStyle } from '@notifee/react-native';
import { Platform } from 'react-native';

import { lightColors } from '../../theme/colors';

// On Android, Notifee parses each text as HTML.
function escapeText(text) {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/\n/g, '<br>');
}

/** Creates or renames the Android `channel`, then shows a notification whose press opens the app. */
export async function displayNotification({
  id,
  title,
  body,
  channel,
  androidOptions,
}) {
  await notifee.createChannel(channel);
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: channel.id,
      // Android 7 has no channels and reads the importance from the notification.
      importance: channel.importance,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      pressAction: { id: 'default' },
      ...androidOptions,
    },
    ios: { sound: 'default' },
  });
}
