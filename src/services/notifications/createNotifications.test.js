import notifee, { EventType } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

import { createNotifications } from './createNotifications';

// The library's JavaScript runs as on Android and validates our options.
// Only its native module is replaced.
jest.mock('@notifee/react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(),
    displayNotification: jest.fn().mockResolvedValue(),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    removeListeners: jest.fn(),
    stopForegroundService: jest.fn().mockResolvedValue(),
  };
  return jest.requireActual('@notifee/react-native');
});

const CONTENT = { title: 'Ana', body: 'Recount C', channelName: 'Messages' };
const MESSAGE_PRESS = { notification: { id: 'message-1' } };

const nativeModule = NativeModules.NotifeeApiModule;
const eventSpies = {
  foreground: jest.spyOn(notifee, 'onForegroundEvent'),
  background: jest.spyOn(notifee, 'onBackgroundEvent'),
};

function emitEvent(appState, type, detail) {
  const [handleEvent] = eventSpies[appState].mock.lastCall;
  return handleEvent({ type, detail });
}

function getDisplayedNotification() {
  return nativeModule.displayNotification.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

describe('showNotification', () => {
  test('creates the channel that the notification uses', async () => {
    await createNotifications().showNotification({ ...CONTENT, id: '1' });

    expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
      id: getDisplayedNotification().android.channelId,
      name: 'Messages',
    });
  });

  test.each([
    ['android', '&lt;b>A &amp; B<br>C'],
    ['ios', '<b>A & B\nC'],
  ])('shows markup as text on %s', async (platform, expectedBody) => {
    Platform.OS = platform;
    const content = { ...CONTENT, id: '1', body: '<b>A & B\nC' };

    await createNotifications().showNotification(content);

    expect(getDisplayedNotification().body).toBe(expectedBody);
  });
});

describe('onNotificationPress', () => {
  const listener = jest.fn();

  test.each(['foreground', 'background'])(
    'reports a press in the %s',
    async appState => {
      createNotifications().onNotificationPress(listener);

      await emitEvent(appState, EventType.PRESS, MESSAGE_PRESS);

      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  test('reports the press that started the app once', async () => {
    nativeModule.getInitialNotification.mockResolvedValueOnce(MESSAGE_PRESS);
    const notifications = createNotifications();
    await jest.advanceTimersByTimeAsync(0);

    const unsubscribe = notifications.onNotificationPress(listener);
    unsubscribe();
    notifications.onNotificationPress(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores a dismissal', async () => {
    createNotifications().onNotificationPress(listener);

    await emitEvent('background', EventType.DISMISSED, MESSAGE_PRESS);

    expect(listener).not.toHaveBeenCalled();
  });

  test("ignores a press on the foreground service's notification", async () => {
    const notifications = createNotifications();
    notifications.onNotificationPress(listener);
    await notifications.startForegroundService(CONTENT);

    await emitEvent('background', EventType.PRESS, {
      notification: getDisplayedNotification(),
    });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the foreground service', () => {
  test('starts on Android', async () => {
    await createNotifications().startForegroundService(CONTENT);

    expect(getDisplayedNotification().android.asForegroundService).toBe(true);
  });

  test('shows nothing on iOS', async () => {
    Platform.OS = 'ios';

    await createNotifications().startForegroundService(CONTENT);

    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });

  test('stops after a start that is still in progress', async () => {
    const notifications = createNotifications();

    await Promise.all([
      notifications.startForegroundService(CONTENT),
      notifications.stopForegroundService(),
    ]);

    const { displayNotification, stopForegroundService } = nativeModule;
    expect(displayNotification.mock.invocationCallOrder[0]).toBeLessThan(
      stopForegroundService.mock.invocationCallOrder[0],
    );
  });

  test('can start after Android refused a start', async () => {
    const { startForegroundService } = createNotifications();
    nativeModule.displayNotification.mockRejectedValueOnce(new Error('Denied'));
    await expect(startForegroundService(CONTENT)).rejects.toThrow('Denied');

    await startForegroundService(CONTENT);

    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(2);
  });
});
