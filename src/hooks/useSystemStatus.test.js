import {
  advanceTime,
  renderApp,
  setAppState,
} from '../../dev/testing/renderApp';
import { startDevice } from '../../dev/testing/TestDevice';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the app state %s starts requests: %s', async (appState, expected) => {
  const device = await startDevice();
  await renderApp(device);
  const requestCount = device.server.requests.length;

  await setAppState(appState);
  await advanceTime(0);

  expect(device.server.requests.length > requestCount).toBe(expected);
});
