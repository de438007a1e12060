import { AppRegistry } from 'react-native';

import { App } from '../../src/App';
import { createConfig } from '../../src/config/createConfig';
import { createBrowserServices } from './createBrowserServices';
import { loadFonts } from './loadFonts';

const config = createConfig({
  serverUrl: `${window.location.origin}/api`,
  defaultTenantHost: import.meta.env.VITE_TENANT_HOST,
});
const services = createBrowserServices(config);

function Preview() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent('Preview', () => Preview);
loadFonts().then(() =>
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
  }),
);
