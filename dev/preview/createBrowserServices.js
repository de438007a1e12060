import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createFakeSecureStorage } from '../services/createFakeSecureStorage';
import { FakeCamera } from '../services/FakeCamera';
import { FakeDevice } from '../services/FakeDevice';
import { FakeNotifications } from '../services/FakeNotifications';
import { FakePushService } from '../services/FakePushService';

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

export function createBrowserServices() {
  localStorage.deviceId ??= crypto.randomUUID();

  return {
    storage: {
      records: createAsyncStorage('records'),
      cache: createAsyncStorage('cache'),
    },
    secureStorage: createFakeSecureStorage(createAsyncStorage('keychain')),
    network,
    camera: new FakeCamera(),
    sound: { playTone() {} },
    haptics: { playVibration() {} },
    notifications: new FakeNotifications(),
    push: new FakePushService(),
    device: new FakeDevice({
      id: localStorage.deviceId,
      locales: [Intl.DateTimeFormat().resolvedOptions().locale],
    }),
  };
}
