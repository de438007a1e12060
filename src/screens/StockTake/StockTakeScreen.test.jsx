import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, RefreshControl } from 'react-native';

import { BIN_LOCKED_ERROR, countItem } from '../../../dev/testing/counting';
import {
  BIN_B07,
  BOLT,
  BOLT_BARCODE,
  GLOVE_BARCODE,
  GLOVE_PACK_BARCODE,
  GLOVES,
  TAPE,
  TAPE_BARCODE,
} from '../../../dev/testing/fixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import { scanCode, showToCamera } from '../../../dev/testing/scanner';
import {
  pressButtons,
  pressLine,
  queryLine,
} from '../../../dev/testing/stockTake';
import { startDevice } from '../../../dev/testing/TestDevice';

let device;

beforeEach(async () => {
  device = await startDevice();
});

describe('counting', () => {
  beforeEach(() => renderApp(device));

  test('a tap on + between scans changes only its own line', async () => {
    await scanCode(BOLT_BARCODE);
    await scanCode(GLOVE_BARCODE);
    await pressLine(BOLT);
    await pressButton('One more');
    await scanCode(GLOVE_BARCODE);

    expect(queryLine(BOLT, '2 pcs, Counted')).toBeVisible();
    expect(queryLine(GLOVES, '2 pcs, Counted')).toBeVisible();
  });

  test('Undo names the latest scan and reverses it', async () => {
    await scanCode(GLOVE_BARCODE);
    await scanCode(GLOVE_PACK_BARCODE);

    await pressButton('Undo +12');

    expect(queryLine(GLOVES, '1 pcs')).toBeVisible();
  });

  test('a scan is announced with the new count', async () => {
    await scanCode(GLOVE_PACK_BARCODE);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '12 pcs, Nitrile gloves, size L',
    );
  });

  test('"Clear count" makes a line uncounted', async () => {
    await scanCode(BOLT_BARCODE);

    await pressButtons(['More actions', 'Clear count']);

    expect(queryLine(BOLT, 'Uncounted')).toBeVisible();
  });

  test('"Remove line" removes a line that a scan added', async () => {
    await scanCode(TAPE_BARCODE);

    await pressButtons(['More actions', 'Remove line']);

    expect(queryLine(TAPE)).toBeNull();
  });

  test('an expected line cannot be removed', async () => {
    await scanCode(BOLT_BARCODE);

    await pressButton('More actions');

    expect(screen.queryByText('Remove line')).toBeNull();
  });

  test('an unexpected item shows the bin that should hold it', async () => {
    await scanCode(TAPE_BARCODE);

    expect(
      screen.getByRole('button', { name: 'Move here from B-08' }),
    ).toHaveTextContent(/72 pcs/);
  });

  test('"Move here from" moves the found pieces without doubling them', async () => {
    await scanCode(TAPE_BARCODE);
    await scanCode(TAPE_BARCODE);

    await pressButtons(['Move here from B-08', 'Move 2 pcs']);

    expect(device.server.stock[BIN_B07.id][TAPE.id]).toBe(2);
  });

  test("a label that stays in the camera's view counts once", async () => {
    await pressButton('Scan');

    await showToCamera(device, [BOLT_BARCODE], 3000);

    expect(queryLine(BOLT, '1 pcs')).toBeVisible();
  });

  test('a pull refreshes the system quantities', async () => {
    device.server.stock[BIN_B07.id][BOLT.id] = 115;

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(0);

    expect(queryLine(BOLT, 'Uncounted, system 115')).toBeVisible();
  });
});

describe('"Book line"', () => {
  async function bookGloves(countedQty) {
    await countItem(device, GLOVES, countedQty);
    await renderApp(device);
    await pressLine(GLOVES);
    await pressButton('Book line');
  }

  test('books the count and keeps showing its difference', async () => {
    await bookGloves(36);

    expect(
      queryLine(GLOVES, '36 pcs, Booked, system 40, difference −4'),
    ).toBeVisible();
  });

  test('gives way to "Correct", which opens the correction', async () => {
    await device.setIsOnline(false);

    await bookGloves(36);

    await pressButton('Correct');

    expect(screen.getByText('Correct count')).toBeVisible();
  });

  test('does not book a large difference that is not confirmed', async () => {
    await bookGloves(5);

    await pressButton('Count again');

    expect(queryLine(GLOVES, '5 pcs, Counted')).toBeVisible();
  });

  test('books a large difference after its confirmation', async () => {
    await bookGloves(5);

    await pressButton('Book 5 pcs');

    expect(device.server.movements).toMatchObject([{ quantity: 5 }]);
  });

  test('books the confirmed quantity despite a scan during the confirmation', async () => {
    await bookGloves(5);

    await scanCode(GLOVE_BARCODE);
    await pressButton('Book 5 pcs');

    expect(device.server.movements).toMatchObject([{ quantity: 5 }]);
  });

  test("shows the ERP's rejection on the line", async () => {
    device.server.bookingErrors[GLOVES.id] = BIN_LOCKED_ERROR;

    await bookGloves(36);

    expect(queryLine(GLOVES, '36 pcs, Failed')).toBeVisible();
    expect(screen.getByText(BIN_LOCKED_ERROR.message)).toBeVisible();
  });

  test('gives way to "Resolve" after a rejection, which opens the Outbox', async () => {
    device.server.bookingErrors[GLOVES.id] = BIN_LOCKED_ERROR;
    await bookGloves(36);

    await pressButton('Resolve');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeVisible();
  });
});
