import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createStorage } from '../../src/services/createStorage';
import { WebSocketPushService } from '../../src/services/WebSocketPushService';
import { createFakeSecureStorage } from '../services/createFakeSecureStorage';
import { FakeCamera } from '../services/FakeCamera';
import { FakeDevice } from '../services/FakeDevice';
import { FakeNotifications } from '../services/FakeNotifications';

const network = {
  httpAdapter: 'xhr',
  subscribe(listener) {
    const controller = new AbortController();
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus, {
      signal: controller.signal,
    });
    window.addEventListener('offline', reportStatus, {
      signal: controller.signal,
    });
    reportStatus();
    return () => controller.abort();
  },
};

export function createBrowserServices({ serverUrl }) {
  localStorage.deviceId ??= crypto.randomUUID();
  // `?camera=denied`, `?camera=absent` and `?notifications=denied` show those states.
  const query = new URLSearchParams(location.search);
  const notifications = new FakeNotifications();
  notifications.isPermitted = query.get('notifications') !== 'denied';

  return {
    storage: createStorage(),
    secureStorage: createFakeSecureStorage(createAsyncStorage('keychain')),
    network,
    camera: new FakeCamera(query.get('camera') ?? 'granted'),
    sound: { playTone() {} },
    haptics: { playVibration() {} },
    notifications,
    push: new WebSocketPushService({ serverUrl }),
    device: new FakeDevice({
      id: localStorage.deviceId,
      locales: [Intl.DateTimeFormat().resolvedOptions().locale],
    }),
  };
}
