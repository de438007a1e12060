import { triggerPattern } from 'react-native-haptic-feedback';

function createPulse(startMs, durationMs) {
  return {
    type: 'continuous',
    time: startMs,
    duration: durationMs,
    intensity: 1,
  };
}

// The library's success and error presets are too short and too similar to distinguish in gloves.
const PATTERNS = {
  success: [createPulse(0, 60)],
  error: [createPulse(0, 150), createPulse(230, 150), createPulse(460, 150)],
};

/** @returns {import('./types').Services['haptics']} */
export function createHaptics() {
  return {
    playVibration: outcome =>
      triggerPattern(PATTERNS[outcome], {
        // The app's own setting decides, also while the ringer is silent.
        ignoreAndroidSystemSettings: true,
        // An iPhone without Core Haptics has only one vibration, which is long.
        enableVibrateFallback: outcome === 'error',
      }),
  };
}
