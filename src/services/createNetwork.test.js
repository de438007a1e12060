import { NativeModules } from 'react-native';

import { createNetwork } from './createNetwork';

// The library's JavaScript runs. Only its native module is replaced.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

async function readIsOnline(nativeState) {
  const listener = jest.fn();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  createNetwork().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener.mock.lastCall[0];
}

beforeEach(() => {
  global.fetch = jest.fn().mockResolvedValue({ status: 204 });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('for the state %j, isOnline is %s', async (nativeState, expected) => {
  await expect(readIsOnline(nativeState)).resolves.toBe(expected);
});

test('sends no reachability request', async () => {
  await readIsOnline({ isConnected: true });

  expect(global.fetch).not.toHaveBeenCalled();
});
