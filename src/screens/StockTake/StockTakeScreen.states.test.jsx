import { screen } from '@testing-library/react-native';

import { FakeCamera } from '../../../dev/services/FakeCamera';
import { countItem } from '../../../dev/testing/counting';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  BIN_B08,
  BOLT,
  EMPTY_BIN,
  TRACKED_ADHESIVE,
} from '../../../dev/testing/fixtures';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { pressLine, queryLine } from '../../../dev/testing/stockTake';
import { startDevice } from '../../../dev/testing/TestDevice';
import { addItems } from '../../store/catalog/slice';

const STOCK_ROUTE = 'GET /bins/:id/stock';

describe('a bin whose stock is not on this device', () => {
  let device;
  let restoreStockRoute;

  beforeEach(async () => {
    const server = new FakeServer();
    server.setError('GET /warehouses/:id/catalog', 503, 'erp_unavailable');
    restoreStockRoute = server.setError(STOCK_ROUTE, 503, 'erp_unavailable');
    device = await startDevice({ server });
  });

  test('shows skeleton rows while it loads', async () => {
    device.server.setHandler(STOCK_ROUTE, () => new Promise(() => {}));

    await renderApp(device);

    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  test('can be loaded again after an error', async () => {
    await renderApp(device);
    restoreStockRoute();

    await pressButton('Try again');

    expect(queryLine(BOLT)).toBeVisible();
  });

  test('does not call a count a large difference', async () => {
    await device.dispatch(addItems([BOLT]));
    await countItem(device, BOLT, 120);
    await renderApp(device);
    await pressLine(BOLT);

    await pressButton('Book line');

    expect(screen.queryByText('Book this large difference?')).toBeNull();
  });

  test('says so when the device is offline', async () => {
    await device.setIsOnline(false);

    await renderApp(device);

    expect(
      screen.getByText('This bin is not on this device yet'),
    ).toBeVisible();
  });
});

test('a failed refresh keeps the lines and shows their age', async () => {
  const device = await startDevice();
  device.server.setError(STOCK_ROUTE, 503, 'erp_unavailable');

  await renderApp(device);

  expect(queryLine(BOLT)).toBeVisible();
  expect(screen.getByText(/^Could not refresh. Stock is from/)).toBeVisible();
});

test('a deleted bin leads to the Bin picker', async () => {
  const server = new FakeServer();
  server.setError(STOCK_ROUTE, 404, 'unknown_bin');
  await renderApp(await startDevice({ server, binId: 'deleted-bin' }));

  await pressButton('Choose another bin');

  expect(screen.getByText('W01 – Choose a bin')).toBeVisible();
});

test('an empty bin says that it should be empty', async () => {
  await renderApp(await startDevice({ binId: EMPTY_BIN.id }));

  expect(screen.getByText('This bin should be empty')).toBeVisible();
});

test('a tracked item has an explanation instead of counting controls', async () => {
  await renderApp(await startDevice({ binId: BIN_B08.id }));

  await pressLine(TRACKED_ADHESIVE);

  expect(screen.getByText(/tracked by lot or serial number/)).toBeVisible();
  expect(screen.queryByLabelText('One more')).toBeNull();
});

test('without the camera permission, the camera button opens the settings', async () => {
  const device = await startDevice();
  device.services.camera = new FakeCamera('denied');
  await renderApp(device);

  await pressButton('Enable camera in settings');

  expect(device.services.camera.settingsOpenCount).toBe(1);
});
