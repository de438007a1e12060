import { createFakeSecureStorage } from './createFakeSecureStorage';
import { FakeDevice } from './FakeDevice';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePushService } from './FakePushService';
import { MemoryStorage } from './MemoryStorage';

/** Creates every service that the store needs, for tests, the soak run and benchmarks. */
export function createMemoryServices({ httpAdapter, deviceId = 'device-1' }) {
  const playedTones = [];
  const playedVibrations = [];

  return {
    storage: { records: new MemoryStorage(), cache: new MemoryStorage() },
    secureStorage: createFakeSecureStorage(new MemoryStorage()),
    network: new FakeNetwork(httpAdapter),
    sound: { playedTones, playTone: outcome => playedTones.push(outcome) },
    haptics: {
      playedVibrations,
      playVibration: outcome => playedVibrations.push(outcome),
    },
    notifications: new FakeNotifications(),
    push: new FakePushService(),
    device: new FakeDevice({ id: deviceId }),
  };
}
