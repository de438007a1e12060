import { screen } from '@testing-library/react-native';

import { countItem } from '../../../dev/testing/counting';
import {
  BOLT,
  BOLT_BARCODE,
  GLOVE_PACK_BARCODE,
  GLOVES,
  GREASE,
} from '../../../dev/testing/fixtures';
import {
  pressButton,
  renderApp,
  setWindowSize,
  WINDOW_SIZES,
} from '../../../dev/testing/renderApp';
import { pressKeys, scanCode } from '../../../dev/testing/scanner';
import {
  openKeypad,
  pressButtons,
  pressLine,
  queryLine,
} from '../../../dev/testing/stockTake';
import { startDevice } from '../../../dev/testing/TestDevice';
import { updatePreferences } from '../../store/preferences/slice';

const SHEET_SIZES = [WINDOW_SIZES.phone, { width: 844, height: 390 }];
const FIXED_KEYPAD_SIZES = [WINDOW_SIZES.tablet, { width: 800, height: 1280 }];

let device;

beforeEach(async () => {
  device = await startDevice();
  await countItem(device, GLOVES, 30);
});

describe.each([
  ['the keypad sheet', ...SHEET_SIZES],
  ['the fixed keypad', ...FIXED_KEYPAD_SIZES],
])('%s', (_name, windowSize, rotatedWindowSize) => {
  beforeEach(() => renderApp(device, windowSize));

  test('multiplies with its on-screen keys', async () => {
    await openKeypad(GLOVES);

    await pressButtons(['3', 'Times', '1', '2']);
    await pressKeys(['Enter']);

    expect(queryLine(GLOVES, '36 pcs')).toBeVisible();
  });

  test('books 0.1 + 0.2 as exactly 0.3', async () => {
    await openKeypad(GREASE);

    await pressKeys([...'0.1+0,2', 'Enter']);
    await pressButton('Book line');

    expect(device.server.movements).toMatchObject([{ quantity: 0.3 }]);
    expect(
      queryLine(GREASE, '0.3 kg, Booked, system 0.3, difference ±0'),
    ).toBeVisible();
  });

  test('saves the typed value before it counts a scan', async () => {
    await openKeypad(BOLT);
    await pressKeys('25');

    await scanCode(BOLT_BARCODE);

    expect(queryLine(BOLT, '26 pcs')).toBeVisible();
  });

  test('keeps a half-typed quantity when the device rotates', async () => {
    await openKeypad(GLOVES);
    await pressKeys('3*1');

    setWindowSize(rotatedWindowSize);
    await pressKeys(['2', 'Enter']);

    expect(queryLine(GLOVES, '36 pcs')).toBeVisible();
  });

  test('explains why 1.5 pieces cannot be saved', async () => {
    await openKeypad(GLOVES);

    await pressButtons(['1', 'Decimal point', '5']);

    expect(
      screen.getByText('Pieces are counted in whole numbers.'),
    ).toBeVisible();
    expect(
      screen.getByRole('button', { name: /Save count|Book line/ }),
    ).toBeDisabled();
  });
});

describe('the keypad sheet', () => {
  beforeEach(async () => {
    await renderApp(device);
    await openKeypad(GLOVES);
  });

  test('discards its entry on Cancel', async () => {
    await pressButtons(['7', 'Cancel']);

    expect(queryLine(GLOVES, '30 pcs')).toBeVisible();
  });

  test('saves a blank entry as uncounted', async () => {
    await pressButtons(['Clear', 'Save count']);

    expect(queryLine(GLOVES, 'Uncounted')).toBeVisible();
  });

  test('refuses a scan while its entry is invalid', async () => {
    await pressKeys('1.5');

    await scanCode(BOLT_BARCODE);

    expect(screen.getByText(/^Scan not counted/)).toBeOnTheScreen();
    expect(device.services.sound.playedTones).toEqual(['error']);
  });
});

describe('the fixed keypad', () => {
  beforeEach(async () => {
    await renderApp(device, WINDOW_SIZES.tablet);
    await openKeypad(GLOVES);
  });

  test('saves with each key', async () => {
    await pressKeys('4');

    expect(queryLine(GLOVES, '4 pcs')).toBeVisible();
  });

  test('undoes a typed quantity as a whole', async () => {
    await pressKeys('125');

    await pressButton('Undo +95');

    expect(queryLine(GLOVES, '30 pcs')).toBeVisible();
  });

  test('restores the earlier count while its entry is invalid', async () => {
    await pressKeys('1.5');

    expect(queryLine(GLOVES, '30 pcs')).toBeVisible();
  });

  test('extends the count that a scan has raised', async () => {
    await pressKeys('5');
    await scanCode(GLOVE_PACK_BARCODE);

    await pressKeys('+1');

    expect(queryLine(GLOVES, '18 pcs')).toBeVisible();
  });

  test('starts a new entry after Enter', async () => {
    await pressKeys(['5', 'Enter', '7']);

    expect(queryLine(GLOVES, '7 pcs')).toBeVisible();
  });
});

test.each(['1.4', '1,4'])('in German, the keys %s give 1,4', async keys => {
  await device.dispatch(updatePreferences({ language: 'de' }));
  await renderApp(device, WINDOW_SIZES.tablet);
  await pressLine(GREASE);

  await pressKeys(keys);

  expect(queryLine(GREASE, '1,4 kg')).toBeVisible();
});
