import { act, fireEvent, screen } from '@testing-library/react-native';

import { bookItem, countItem } from '../../../dev/testing/counting';
import {
  BIN_B07,
  BIN_B08,
  GLOVE_PACK_BARCODE,
  GLOVES,
  TAPE,
} from '../../../dev/testing/fixtures';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { scanCode } from '../../../dev/testing/scanner';
import { startDevice } from '../../../dev/testing/TestDevice';

let device;

beforeEach(async () => {
  device = await startDevice();
});

/** Enters a transfer of 12 gloves from B-07 to B-08. */
async function enterTransfer() {
  await renderApp(device);
  await openMenuEntry('Move stock');
  await scanCode(GLOVE_PACK_BARCODE);
  await scanCode('B-08');
}

test('both bins show their stock before and after the transfer', async () => {
  await enterTransfer();

  expect(screen.getByText('40 → 28')).toBeVisible();
  expect(screen.getByText('0 → 12')).toBeVisible();
});

test('"Move" books the transfer', async () => {
  await enterTransfer();

  await pressButton('Move 12 pcs');

  expect(device.server.movements).toMatchObject([
    {
      type: 'transfer',
      itemId: GLOVES.id,
      quantity: 12,
      binId: BIN_B07.id,
      targetBinId: BIN_B08.id,
    },
  ]);
});

test('afterwards the list shows the remaining stock', async () => {
  await enterTransfer();

  await pressButton('Move 12 pcs');

  expect(screen.getByRole('button', { name: /^Nitrile/ })).toHaveTextContent(
    /28pcs$/,
  );
});

test('a double tap moves once', async () => {
  await enterTransfer();
  const button = screen.getByRole('button', { name: 'Move 12 pcs' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);

  expect(device.server.movements).toHaveLength(1);
});

test('a transfer that could not be stored can be submitted again', async () => {
  await enterTransfer();
  device.services.storage.records.isFailing = true;
  await pressButton('Move 12 pcs');
  device.services.storage.records.isFailing = false;

  await pressButton('Move 12 pcs');

  expect(device.server.movements).toHaveLength(1);
});

test('more than the bin holds is refused', async () => {
  device.server.stock[BIN_B07.id][GLOVES.id] = 11;

  await enterTransfer();

  expect(screen.getByText('B-07 holds only 11 pcs.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Move 12 pcs' })).toBeDisabled();
});

describe('an unbooked count in the source bin', () => {
  test('is announced', async () => {
    await countItem(device, GLOVES, 36);

    await enterTransfer();

    expect(screen.getByText(/B-07 is booked first, as 36 pcs/)).toBeVisible();
  });

  test('is the available quantity', async () => {
    await countItem(device, GLOVES, 44);
    await enterTransfer();

    await pressButton('Move all 44');

    expect(screen.getByRole('button', { name: 'Move 44 pcs' })).toBeEnabled();
  });

  test('is booked only after a confirmation if its difference is large', async () => {
    await countItem(device, GLOVES, 400);
    await enterTransfer();
    await pressButton('Move 12 pcs');
    expect(device.server.movements).toEqual([]);

    await pressButton('Book and move');

    expect(device.server.stock[BIN_B07.id][GLOVES.id]).toBe(388);
  });
});

describe('"Move here from…" for 5 found pieces', () => {
  beforeEach(async () => {
    await countItem(device, TAPE, 5);
    await renderApp(device);
    await pressButton(/^Packing tape/);
    await pressButton(/Move here from B-08/);
  });

  test('leaves 5 in the bin', async () => {
    await pressButton('Move 5 pcs');

    expect(device.server.stock).toMatchObject({
      [BIN_B07.id]: { [TAPE.id]: 5 },
      [BIN_B08.id]: { [TAPE.id]: 67 },
    });
  });

  test('returns to the line, which is uncounted', async () => {
    await pressButton('Move 5 pcs');

    expect(screen.getByLabelText(/1027, Uncounted, system 5/)).toBeVisible();
  });

  test('adds to the count if the goods are marked as not counted', async () => {
    await pressControl('checkbox', /Already counted there/);

    expect(screen.getByText('5 → 10')).toBeVisible();
  });
});

test('"Move here from…" is not offered once the found count is booked', async () => {
  await bookItem(device, TAPE, 5);
  await renderApp(device);
  await pressButton('Continue');

  await pressButton(/^Packing tape/);

  expect(screen.queryByText(/Move here from/)).toBeNull();
});

test("Android's back button returns from a transfer to the list of items", async () => {
  await enterTransfer();

  act(() => device.services.device.pressBackButton());

  expect(screen.getByText('Scan or choose the item')).toBeVisible();
});
