import { Platform } from 'react-native';

import { createSound } from './createSound';

let mockStartedPaths;

jest.mock(
  'react-native-sound',
  () =>
    class FakeSound {
      static MAIN_BUNDLE = '/Tallybin.app';

      constructor(fileName, directory) {
        this.path = `${directory}/${fileName}`;
      }

      play() {
        if (!this.isPlaying) {
          this.isPlaying = true;
          mockStartedPaths.push(this.path);
        }
      }

      stop() {
        this.isPlaying = false;
      }
    },
);

beforeEach(() => {
  mockStartedPaths = [];
});

test.each([
  ['android', 'success', 'asset:/sounds/success.wav'],
  ['ios', 'error', '/Tallybin.app/error.wav'],
])('on %s, the outcome %s plays %s', (platform, outcome, expectedPath) => {
  Platform.OS = platform;

  createSound().playTone(outcome);

  expect(mockStartedPaths).toEqual([expectedPath]);
});

test('restarts a tone that is still playing', () => {
  const sound = createSound();

  sound.playTone('success');
  sound.playTone('success');

  expect(mockStartedPaths).toHaveLength(2);
});
