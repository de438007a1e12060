import { screen } from '@testing-library/react-native';

import {
  BOLT,
  BOLT_BARCODE,
  GLOVE_PACK_BARCODE,
} from '../../../dev/testing/fixtures';
import {
  openMenuEntry,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { scanCode, showToCamera } from '../../../dev/testing/scanner';
import { startDevice } from '../../../dev/testing/TestDevice';

let device;

beforeEach(async () => {
  device = await startDevice();
  await renderApp(device);
  await openMenuEntry('Settings');
  await pressButton('Test scanner');
});

test.each([
  [GLOVE_PACK_BARCODE, '1002 · counts 12 pcs'],
  ['b-07', 'Aisle B, shelf 7'],
  ['999999', 'No match'],
])('scanning %s shows "%s"', async (code, expected) => {
  await scanCode(code);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('shows the code as it was sent, with its invisible characters', async () => {
  await scanCode(']C1010952110153000110AB\x1d17271231 ');

  expect(
    screen.getByText(']C1010952110153000110AB<GS>17271231<SP>'),
  ).toBeOnTheScreen();
});

test('the newest scan comes first', async () => {
  await scanCode(BOLT_BARCODE);
  await scanCode('B-07');

  expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(
    /#2 · 4 characters/,
  );
});

test('a match and an unknown code have different tones', async () => {
  await scanCode(BOLT_BARCODE);
  await scanCode('999999');

  expect(device.services.sound.playedTones).toEqual(['success', 'error']);
});

test('a scan counts nothing', async () => {
  const { entries } = device.services.storage.records;
  const expected = new Map(entries);

  await scanCode(BOLT_BARCODE);

  expect(entries).toEqual(expected);
});

test('the camera can be tested', async () => {
  await pressButton('Scan with camera');

  await showToCamera(device, [BOLT_BARCODE]);

  expect(screen.getByRole('listitem')).toHaveTextContent(BOLT.description, {
    exact: false,
  });
});

test('the mode "Hardware" offers no camera', async () => {
  await pressButton('Back');
  await pressControl('radio', 'Hardware');

  await pressButton('Test scanner');

  expect(screen.queryByText('Scan with camera')).toBeNull();
});
