import { screen } from '@testing-library/react-native';

import { bookItem, countItem } from '../../../dev/testing/counting';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { BIN_B07, BOLT, BOLT_BARCODE } from '../../../dev/testing/fixtures';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { scanCode } from '../../../dev/testing/scanner';
import { pressButtons, queryLine } from '../../../dev/testing/stockTake';
import { startDevice } from '../../../dev/testing/TestDevice';

function getBinChip(binCode) {
  return screen.getByRole('button', { name: `Change bin: ${binCode}` });
}

test('an unknown code opens Item search', async () => {
  await renderApp(await startDevice());

  await scanCode('4012345000993');

  expect(screen.getByText('Unknown barcode')).toBeVisible();
});

describe('the label of another bin', () => {
  let device;

  beforeEach(async () => {
    device = await startDevice();
    await countItem(device, BOLT, 118);
    await renderApp(device);
    await scanCode('B-08');
  });

  test('asks before switching', () => {
    expect(screen.getByText('Switch to bin B-08?')).toBeVisible();
  });

  test('switches when it is scanned again', async () => {
    await scanCode('B-08');

    expect(getBinChip('B-08')).toBeVisible();
  });

  test('keeps an item scan from counting until it is answered', async () => {
    await scanCode(BOLT_BARCODE);
    await pressButton('Stay here');

    expect(screen.getByText(/^Scan not counted/)).toBeOnTheScreen();
    expect(queryLine(BOLT, '118 pcs')).toBeVisible();
  });

  test('offers to book the counts before switching', async () => {
    await pressButtons(['Review and switch', 'Book 1 line']);

    expect(device.server.movements).toMatchObject([
      { binId: BIN_B07.id, quantity: 118 },
    ]);
    expect(getBinChip('B-08')).toBeVisible();
  });
});

test('a shared barcode counts the chosen item', async () => {
  const server = new FakeServer();
  server.items.push({ ...BOLT, id: 'item-2001', number: '2001' });
  await renderApp(await startDevice({ server }));
  await scanCode(BOLT_BARCODE);

  await pressButton('This bin');

  expect(queryLine(BOLT, '1 pcs')).toBeVisible();
});

test.each([
  ['Continue', '119 pcs, Counted'],
  ['Count again', '1 pcs, Counted'],
])(
  'after "%s" in a bin with a booked line, a scan gives %s',
  async (answer, expectedStatus) => {
    const device = await startDevice();
    await bookItem(device, BOLT, 118);
    await renderApp(device);

    await pressButton(answer);
    await scanCode(BOLT_BARCODE);

    expect(queryLine(BOLT, expectedStatus)).toBeVisible();
  },
);
