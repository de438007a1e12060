import { screen } from '@testing-library/react-native';

import { bookItem } from '../../../dev/testing/counting';
import {
  BIN_B07,
  BIN_B08,
  BOLT,
  EMPTY_BIN,
  TAPE,
} from '../../../dev/testing/fixtures';
import {
  openMenuEntry,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { STOCK_ROUTE } from '../../../dev/testing/routes/inventory';
import { pressKeys } from '../../../dev/testing/scanner';
import { startDevice } from '../../../dev/testing/TestDevice';
import { DAY_MS, SECOND_MS } from '../../domain/duration';
import { openBin } from '../../store/preferences/slice';

const BOLT_ROW = /^Hex bolt/;

let device;

beforeEach(async () => {
  device = await startDevice();
  await device.advanceTime(SECOND_MS);
});

async function openCorrections() {
  await device.dispatch(openBin({ binId: EMPTY_BIN.id }));
  await renderApp(device);
  await openMenuEntry('Corrections');
}

async function enterCorrection(quantity, reason) {
  await pressButton(/^Edit quantity/);
  await pressKeys([...String(quantity), 'Enter']);
  if (reason) {
    await pressControl('radio', reason);
  }
}

async function startCorrection(quantity, reason) {
  await openCorrections();
  await pressButton(BOLT_ROW);
  await enterCorrection(quantity, reason);
}

const getButton = name => screen.getByRole('button', { name });

const listCorrections = () =>
  device.server.movements.filter(({ type }) => type === 'correction');

test('without counts the screen says what it will list', async () => {
  await openCorrections();

  expect(screen.getByText('No counts to correct')).toBeVisible();
});

test('stock that was read before the booking is not taken for a movement', async () => {
  device.server.setError(STOCK_ROUTE, 503, 'erp_unavailable');
  await bookItem(device, BOLT, 20);
  await device.setIsOnline(false);

  await startCorrection(18);

  expect(screen.queryByText(/Stock has moved/)).toBeNull();
});

describe('with a booked count of 20', () => {
  beforeEach(() => bookItem(device, BOLT, 20));

  test('counts are listed by day, newest first', async () => {
    jest.setSystemTime(Date.now() + DAY_MS);
    await bookItem(device, TAPE, 5);

    await openCorrections();

    const titles = screen.getAllByText(/^(Today|Yesterday)$/);
    expect(titles.map(({ props }) => props.children)).toEqual([
      'Today',
      'Yesterday',
    ]);
  });

  test('the bin filter hides the counts of other bins', async () => {
    await device.dispatch(openBin({ binId: BIN_B08.id }));
    await bookItem(device, TAPE, 70);
    await openCorrections();

    await pressControl('radio', 'B-08');

    expect(screen.getByText(TAPE.description)).toBeVisible();
    expect(screen.queryByText(BOLT.description)).toBeNull();
  });

  test('only the latest count of a line can be opened', async () => {
    await bookItem(device, BOLT, 21);

    await openCorrections();

    expect(screen.getByText('Counted again')).toBeVisible();
    expect(getButton(BOLT_ROW)).toHaveTextContent(/21pcs$/);
  });

  test('a correction is booked with its reason and note', async () => {
    await startCorrection(18, 'Damage');
    await typeText('Note', ' Crushed box ');

    await pressButton('Book correction');

    expect(listCorrections()).toMatchObject([
      { quantity: 18, previousQty: 20, reason: 'damage', note: 'Crushed box' },
    ]);
  });

  test.each([
    { isOnline: true, expected: /Corrected.*Was 20 · Damage/ },
    { isOnline: false, expected: /Correction pending/ },
  ])(
    'the row shows the correction (online: $isOnline)',
    async ({ isOnline, expected }) => {
      await device.setIsOnline(isOnline);
      await startCorrection(18, 'Damage');

      await pressButton('Book correction');

      expect(getButton(BOLT_ROW)).toHaveTextContent(expected);
    },
  );

  test('an unchanged quantity cannot be booked', async () => {
    await startCorrection(20, 'Miscount');

    expect(getButton('Book correction')).toBeDisabled();
  });

  test.each([
    { reason: null, note: '', expected: 'Choose a reason.' },
    {
      reason: 'Other',
      note: ' ',
      expected: 'Add a note that says what happened.',
    },
    {
      reason: 'Damage',
      note: 'x'.repeat(201),
      expected: 'Use at most 200 characters.',
    },
  ])(
    'invalid input is refused with "$expected"',
    async ({ reason, note, expected }) => {
      await startCorrection(18, reason);
      await typeText('Note', note);

      await pressButton('Book correction');

      expect(screen.getByText(expected)).toBeOnTheScreen();
      expect(listCorrections()).toEqual([]);
    },
  );

  test('after a pick the sheet shows the resulting stock', async () => {
    await openCorrections();
    device.server.stock[BIN_B07.id][BOLT.id] = 15;

    await pressButton(BOLT_ROW);
    await enterCorrection(18);

    expect(screen.getByText(/goes from 15 pcs to 13 pcs/)).toBeOnTheScreen();
  });

  test('a negative resulting stock is refused', async () => {
    device.server.stock[BIN_B07.id][BOLT.id] = 1;

    await startCorrection(18, 'Damage');

    expect(screen.getByText(/would take it below 0/)).toBeOnTheScreen();
    expect(getButton('Book correction')).toBeDisabled();
  });

  test('booking waits until the stock has been read', async () => {
    device.server.setHandler(STOCK_ROUTE, () => new Promise(() => {}));

    await startCorrection(18, 'Damage');

    expect(getButton('Checking stock…')).toBeBusy();
  });

  test('cancelling asks before it discards a note', async () => {
    await startCorrection(18);
    await typeText('Note', 'Crushed box');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Crushed box');
  });

  test('a correction that could not be stored can be submitted again', async () => {
    await startCorrection(18, 'Damage');
    device.services.storage.records.isFailing = true;
    await pressButton('Book correction');
    device.services.storage.records.isFailing = false;

    await pressButton('Book correction');

    expect(listCorrections()).toMatchObject([{ quantity: 18 }]);
  });

  test('"Correct" on a line returns to Stock-take afterwards', async () => {
    await renderApp(device);
    await pressButton('Continue');
    await pressButton(BOLT_ROW);
    await pressButton('Correct');
    await enterCorrection(18, 'Damage');

    await pressButton('Book correction');

    expect(screen.getByLabelText(/1001, 18 pcs, Booked/)).toBeVisible();
  });
});
