import { startDevice } from '../../../dev/testing/TestDevice';
import { updatePreferences } from '../preferences/slice';
import { playFeedback } from './slice';

test.each([
  ['success', {}, { tones: ['success'], vibrations: ['success'] }],
  ['error', {}, { tones: ['error'], vibrations: ['error'] }],
  ['success', { beep: false }, { tones: [], vibrations: ['success'] }],
  ['success', { vibrate: false }, { tones: ['success'], vibrations: [] }],
])('%s with the settings %j plays %j', async (outcome, settings, expected) => {
  const device = await startDevice({ username: null });
  await device.dispatch(updatePreferences(settings));

  await device.dispatch(playFeedback(outcome));

  expect({
    tones: device.services.sound.playedTones,
    vibrations: device.services.haptics.playedVibrations,
  }).toEqual(expected);
});
