import { BackHandler } from 'react-native';
import { getUniqueIdSync, getVersion } from 'react-native-device-info';
import { getLocales, uses24HourClock } from 'react-native-localize';

function interceptBackButton(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    // true stops the event before it reaches older listeners, such as the navigator's.
    return true;
  });
  return () => subscription.remove();
}

/** @returns {import('./types').Device} */
export function createDevice() {
  return {
    id: getUniqueIdSync(),
    appVersion: getVersion(),
    locales: getLocales().map(locale => locale.languageTag),
    uses24HourClock: uses24HourClock(),
    interceptBackButton,
  };
}
