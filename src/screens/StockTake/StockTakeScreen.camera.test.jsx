import { act, screen } from '@testing-library/react-native';

import { BOLT, BOLT_BARCODE } from '../../../dev/testing/fixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import { scanCode, showToCamera } from '../../../dev/testing/scanner';
import {
  openKeypad,
  pressButtons,
  queryLine,
} from '../../../dev/testing/stockTake';
import { startDevice } from '../../../dev/testing/TestDevice';

let device;

beforeEach(async () => {
  device = await startDevice();
  await renderApp(device);
  await pressButton('Scan');
});

test('a label that enters the view behind the keypad does not change the typed quantity', async () => {
  await openKeypad(BOLT);
  await pressButton('1');

  await showToCamera(device, [BOLT_BARCODE]);
  await pressButtons(['2', 'Save count']);
  await advanceTime(1000);

  expect(queryLine(BOLT, '12 pcs')).toBeVisible();
});

test('the camera confirms "Switch to bin B-08?"', async () => {
  await scanCode('B-08');

  await showToCamera(device, ['B-08']);

  expect(screen.getByLabelText('Change bin: B-08')).toBeVisible();
});

test("Android's back button closes the camera", () => {
  act(() => device.services.device.pressBackButton());

  expect(device.services.camera.isActive).toBe(false);
});

test("the camera of a hidden screen leaves Android's back button to the navigator", async () => {
  await pressButton('Settings');

  expect(device.services.device.backButtonListeners).toEqual([]);
});
