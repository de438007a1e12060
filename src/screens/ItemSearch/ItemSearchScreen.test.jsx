import { fireEvent, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/testing/FakeServer';
import { BEARING, BOLT_BARCODE } from '../../../dev/testing/fixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { scanCode } from '../../../dev/testing/scanner';
import { startDevice } from '../../../dev/testing/TestDevice';

const FIELD_LABEL = 'Number, name or barcode';
const UNKNOWN_CODE = '4012345000993';
const COUNTED_BOLT_LABEL = /1001, 1 pcs, Counted/;

const getField = () => screen.getByLabelText(FIELD_LABEL);

async function openSearch(server) {
  const device = await startDevice({ server });
  await renderApp(device);
  await pressButton('Find an item');
  return device;
}

async function typeQuery(query) {
  await typeText(FIELD_LABEL, query);
  await advanceTime(1000);
}

async function submitField() {
  fireEvent(getField(), 'submitEditing');
  await advanceTime(0);
}

async function scanIntoField(code) {
  await typeText(FIELD_LABEL, getField().props.value + code);
  await submitField();
}

test("results show their stock, with this bin's items first", async () => {
  await openSearch();

  await typeQuery('ing');

  const [firstRow, secondRow] = screen.getAllByRole('button', {
    name: /Packing|bearing/,
  });
  expect(screen.getByText('2 results · stock in B-07')).toBeOnTheScreen();
  expect(firstRow).toHaveTextContent(/Ball bearing.*18 pcs here/);
  expect(secondRow).toHaveTextContent(/Packing tape.*Not in bin/);
});

test('more than 50 matches say that the list is cut off', async () => {
  const server = new FakeServer();
  for (let index = 0; index < 50; index += 1) {
    server.items.push({
      ...BEARING,
      id: `extra-${index}`,
      number: `X${index}`,
    });
  }
  await openSearch(server);

  await typeQuery('bearing');

  expect(screen.getByText(/^First 50 results/)).toBeOnTheScreen();
});

test('a query without matches says so', async () => {
  await openSearch();

  await typeQuery('xylophone');

  expect(screen.getByText('No matching item')).toBeOnTheScreen();
});

test('a pressed result becomes an uncounted line on Stock-take', async () => {
  await openSearch();
  await typeQuery('tape');

  await pressButton(/Packing tape/);

  expect(screen.getByLabelText(/1027, Uncounted/)).toBeOnTheScreen();
});

describe('scans', () => {
  test('an unknown barcode is shown, prefilled and selected', async () => {
    await renderApp(await startDevice());

    await scanCode(UNKNOWN_CODE);

    expect(screen.getByText('Unknown barcode')).toBeOnTheScreen();
    expect(getField().props).toMatchObject({
      value: UNKNOWN_CODE,
      autoFocus: true,
      selectTextOnFocus: true,
    });
  });

  test.each([
    ['the wedge input', scanCode],
    ['the field', scanIntoField],
  ])('a known scan into %s counts on Stock-take', async (_name, sendScan) => {
    await openSearch();
    await typeQuery('glove');

    await sendScan(BOLT_BARCODE);

    expect(screen.getByLabelText(COUNTED_BOLT_LABEL)).toBeOnTheScreen();
  });

  test('a scan whose Enter arrives as text counts', async () => {
    await openSearch();

    await typeText(FIELD_LABEL, `${BOLT_BARCODE}\n`);

    expect(screen.getByLabelText(COUNTED_BOLT_LABEL)).toBeOnTheScreen();
  });

  test('an unknown scan replaces the text, with the error tone', async () => {
    const device = await openSearch();
    await typeQuery('glove');

    await scanIntoField(UNKNOWN_CODE);

    expect(getField()).toHaveDisplayValue(UNKNOWN_CODE);
    expect(device.services.sound.playedTones).toEqual(['error']);
  });

  test('a pasted item number and the search key only search', async () => {
    await openSearch();
    await typeQuery('1001');

    await submitField();

    expect(screen.getByText('1 result · stock in B-07')).toBeOnTheScreen();
  });
});

describe('with an incomplete offline copy', () => {
  let server;

  beforeEach(() => {
    server = new FakeServer();
    server.setError('GET /warehouses/:id/catalog', 503, 'erp_unavailable');
  });

  test('skeleton rows show until the server has answered', async () => {
    await openSearch(server);

    await typeText(FIELD_LABEL, 'tape');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed search can be retried', async () => {
    const restoreHandler = server.setError(
      'GET /items',
      503,
      'erp_unavailable',
    );
    await openSearch(server);
    await typeQuery('tape');
    restoreHandler();

    await pressButton('Try again');
    await advanceTime(1000);

    expect(screen.getByText(/Packing tape/)).toBeOnTheScreen();
  });

  test('an offline search says that items can be missing', async () => {
    const device = await startDevice({ server });
    await device.setIsOnline(false);
    await renderApp(device);

    await scanCode(UNKNOWN_CODE);

    expect(
      screen.getByText(/Not all items are on this device/),
    ).toBeOnTheScreen();
  });
});
