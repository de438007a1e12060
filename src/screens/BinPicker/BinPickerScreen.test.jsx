import { fireEvent, screen } from '@testing-library/react-native';

import { FakeCamera } from '../../../dev/services/FakeCamera';
import { BIN_B08, BOLT_BARCODE } from '../../../dev/testing/fixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import {
  CATALOG_ROUTE,
  splitCatalog,
  STOCK_ROUTE,
} from '../../../dev/testing/routes/inventory';
import { scanCode, showToCamera } from '../../../dev/testing/scanner';
import { startDevice } from '../../../dev/testing/TestDevice';
import { SECOND_MS } from '../../domain/duration';
import { scanCode as countScan } from '../../store/counts/actions';
import { updatePreferences } from '../../store/preferences/slice';

async function openPicker(prepareDevice = () => {}) {
  const device = await startDevice({ warehouseId: null });
  await prepareDevice(device);
  await renderApp(device);
  await pressButton(/W01/);
  return device;
}

function listBinCodes() {
  return screen
    .queryAllByText(/^[A-Z]-\d+$/)
    .map(({ props }) => props.children);
}

function getOpenedBinId({ server }) {
  return server.listRequests(STOCK_ROUTE).at(-1)?.id;
}

test('bins are in natural order', async () => {
  await openPicker(({ server }) => {
    server.bins = ['B-10', 'B-2'].map(code => ({ ...BIN_B08, id: code, code }));
  });

  expect(listBinCodes()).toEqual(['B-2', 'B-10']);
});

test('a row says how many items its bin holds', async () => {
  await openPicker();

  expect(screen.getByRole('button', { name: /B-07/ })).toHaveTextContent(
    /4 items/,
  );
});

test('a bin with unbooked counts comes first', async () => {
  const device = await startDevice({ binId: BIN_B08.id });
  await device.dispatch(countScan(BOLT_BARCODE));
  await device.dispatch(updatePreferences({ lastBinId: null }));

  await renderApp(device);

  expect(screen.getAllByRole('button', { name: /B-0/ })[0]).toHaveTextContent(
    /B-081 count not booked/,
  );
});

test('the search narrows the list', async () => {
  await openPicker();

  await typeText('Search bins', 'b8');

  expect(listBinCodes()).toEqual(['B-08']);
});

test('a search without a match says so', async () => {
  await openPicker();

  await typeText('Search bins', 'Z-9');

  expect(screen.getByText('No bin matches “Z-9”')).toBeOnTheScreen();
});

test('pressing a row opens its bin', async () => {
  const device = await openPicker();

  await pressButton(/B-08/);

  expect(getOpenedBinId(device)).toBe(BIN_B08.id);
});

test('a scanned label opens its bin, even if an item has that number', async () => {
  const device = await openPicker(({ server }) => {
    server.items = [{ ...server.items[0], number: 'B-08' }];
  });

  await scanCode('b-08');

  expect(getOpenedBinId(device)).toBe(BIN_B08.id);
});

test('a scan into the search field opens its bin', async () => {
  const device = await openPicker();
  await typeText('Search bins', 'c');
  await advanceTime(SECOND_MS);

  await typeText('Search bins', 'cB-08');
  fireEvent(screen.getByLabelText('Search bins'), 'submitEditing');
  await advanceTime(0);

  expect(getOpenedBinId(device)).toBe(BIN_B08.id);
});

test('a scan before the bins have arrived waits for them', async () => {
  const device = await openPicker(({ server }) =>
    server.setHandler(CATALOG_ROUTE, async (request, respond) => {
      await new Promise(resolve => setTimeout(resolve, SECOND_MS));
      return respond(request);
    }),
  );

  await scanCode('B-08');
  await advanceTime(SECOND_MS);

  expect(getOpenedBinId(device)).toBe(BIN_B08.id);
});

test('a scanned item is not a bin', async () => {
  await openPicker();

  await scanCode(BOLT_BARCODE);

  expect(screen.getByText('Bin not found in warehouse W01')).toBeOnTheScreen();
});

test('the camera opens the bin whose label it sees', async () => {
  const device = await openPicker();

  await pressButton('Scan bin label');
  await showToCamera(device, ['B-08']);

  expect(getOpenedBinId(device)).toBe(BIN_B08.id);
});

test('without the camera permission, the button opens the settings', async () => {
  const camera = new FakeCamera('denied');
  await openPicker(({ services }) => Object.assign(services, { camera }));

  await pressButton('Enable camera in settings');

  expect(camera.settingsOpenCount).toBe(1);
});

test('a progress bar shows the download', async () => {
  await openPicker(({ server }) => splitCatalog(server));

  expect(
    screen.getByRole('progressbar', { name: 'Saving W01 for offline use' }),
  ).toHaveAccessibilityValue({ now: 25 });
});

test('"Try again" loads the bins after an error', async () => {
  let restoreHandler;
  await openPicker(({ server }) => {
    restoreHandler = server.setError(CATALOG_ROUTE, 503, 'erp_unavailable');
  });
  restoreHandler();

  await pressButton('Try again');

  expect(listBinCodes()).toEqual(['B-07', 'B-08', 'C-02']);
});

test('a warehouse that was never downloaded asks for a connection', async () => {
  await openPicker(device => device.setIsOnline(false));

  expect(
    screen.getByText('This warehouse is not on this device yet'),
  ).toBeOnTheScreen();
});

test('a warehouse without bins says so', async () => {
  await openPicker(({ server }) => Object.assign(server, { bins: [] }));

  expect(screen.getByText('This warehouse has no bins')).toBeOnTheScreen();
});
