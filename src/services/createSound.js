import { Platform } from 'react-native';
import Sound from 'react-native-sound';

/**
 * Loads the tones of src/assets/sounds, which both native projects package.
 * Android plays them on the media stream. AppDelegate.swift configures the iOS audio session.
 *
 * @returns {import('./types').Services['sound']}
 */
export function createSound() {
  const directory =
    Platform.OS === 'android' ? 'asset:/sounds' : Sound.MAIN_BUNDLE;
  const players = {
    success: new Sound('success.wav', directory),
    error: new Sound('error.wav', directory),
  };

  return {
    playTone(outcome) {
      // A player ignores play() while it is playing. Its native calls run in order.
      players[outcome].stop();
      players[outcome].play();
    },
  };
}
