import { screen } from '@testing-library/react-native';

import { countItem } from '../../../dev/testing/counting';
import {
  BOLT,
  BOLT_BARCODE,
  GLOVE_BARCODE,
  GLOVE_PACK_BARCODE,
  GLOVES,
  TAPE,
} from '../../../dev/testing/fixtures';
import {
  openMenuEntry,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { scanCode, showToCamera } from '../../../dev/testing/scanner';
import { startDevice } from '../../../dev/testing/TestDevice';

let device;

beforeEach(async () => {
  device = await startDevice();
});

async function openMoveStock() {
  await renderApp(device);
  await openMenuEntry('Move stock');
}

describe('before an item is chosen', () => {
  test("the search filters the source bin's items", async () => {
    await openMoveStock();

    await typeText('Search this bin', ' GLOVES nitrile');

    expect(screen.getByText(GLOVES.description)).toBeVisible();
    expect(screen.queryByText(BOLT.description)).toBeNull();
  });

  test('the list includes an unexpected item with an unbooked count', async () => {
    await countItem(device, TAPE, 5);

    await openMoveStock();

    expect(screen.getByText(TAPE.description)).toBeVisible();
  });

  test('a bin label sets the source', async () => {
    await openMoveStock();

    await scanCode('C-02');

    expect(screen.getByText('Nothing to move in C-02')).toBeVisible();
  });

  test('a tracked item is refused', async () => {
    await openMoveStock();
    await scanCode('B-08');

    await pressButton(/^Epoxy adhesive/);

    expect(screen.getByText(/Move it in the ERP/)).toBeOnTheScreen();
  });

  test("a shared barcode chooses the source bin's item", async () => {
    device.server.items.unshift({
      ...TAPE,
      id: 'other-item',
      barcodes: BOLT.barcodes,
    });
    await openMoveStock();

    await scanCode(BOLT_BARCODE);

    expect(screen.getByText('120 → 119')).toBeVisible();
  });
});

test('an item that the source lacks can be taken from a bin that stores it', async () => {
  await openMoveStock();
  await scanCode(TAPE.number);

  await pressButton(/B-08/);

  expect(screen.getByText('72 → 71')).toBeVisible();
});

test('each scan of the item adds its pack quantity, also within one input event', async () => {
  await openMoveStock();

  await scanCode(
    [GLOVE_PACK_BARCODE, GLOVE_PACK_BARCODE, GLOVE_BARCODE].join('\n'),
  );

  expect(screen.getByRole('button', { name: 'Move 25 pcs' })).toBeVisible();
});

describe('after an item is chosen', () => {
  beforeEach(async () => {
    await openMoveStock();
    await scanCode(BOLT_BARCODE);
  });

  test('the camera sets the target', async () => {
    await pressButton('Scan bin');

    await showToCamera(device, ['B-08']);

    expect(screen.getByText('20 → 21')).toBeVisible();
  });

  test('a bin under "Also stored in" becomes the target', async () => {
    await pressButton(/B-08/);

    expect(screen.getByText('20 → 21')).toBeVisible();
  });

  test('"Move" without a target asks for one', async () => {
    await pressButton('Move 1 pcs');

    await pressButton(/C-02/);

    expect(screen.getByText('0 → 1')).toBeVisible();
  });

  test('a scan sets the source while its list is open', async () => {
    await pressButton(/B-07/);

    await scanCode('B-08');

    expect(screen.getByText('20 → 19')).toBeVisible();
  });

  test.each([
    ['the source bin', 'B-07', /^The two bins must be different/],
    ['another item', GLOVE_BARCODE, /^That is another item/],
    ['an unknown code', '9999999', /^No item or bin has this code/],
  ])('a scan of %s is refused', async (_name, code, expected) => {
    await scanCode(code);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByText('120 → 119')).toBeVisible();
  });
});
