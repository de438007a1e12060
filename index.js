import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createConfig } from './src/config/createConfig';
import { createCamera } from './src/services/camera/createCamera';
import { createDevice } from './src/services/createDevice';
import { createHaptics } from './src/services/createHaptics';
import { createNetwork } from './src/services/createNetwork';
import { createSecureStorage } from './src/services/createSecureStorage';
import { createSound } from './src/services/createSound';
import { createStorage } from './src/services/createStorage';
import { createNotifications } from './src/services/notifications/createNotifications';
import { WebSocketPushService } from './src/services/WebSocketPushService';

// Babel replaces the variable with its value at build time.
const config = createConfig({ serverUrl: process.env.TALLYBIN_SERVER_URL });

const services = {
  storage: createStorage(),
  secureStorage: createSecureStorage(),
  network: createNetwork(),
  camera: createCamera(),
  sound: createSound(),
  haptics: createHaptics(),
  notifications: createNotifications(),
  push: new WebSocketPushService({ serverUrl: config.serverUrl }),
  device: createDevice(),
};

function Root() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
