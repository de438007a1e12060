import { FakeServer } from '../../../dev/testing/FakeServer';
import { TAPE, TAPE_BARCODE } from '../../../dev/testing/fixtures';
import { splitCatalog } from '../../../dev/testing/routes/inventory';
import { startDevice } from '../../../dev/testing/TestDevice';
import { SECOND_MS } from '../../domain/duration';
import { scanCode } from '../counts/actions';
import { selectActiveItemId } from '../counts/selectors';

test('during the download, the server identifies a code that the copy lacks', async () => {
  const server = new FakeServer();
  splitCatalog(server);
  const device = await startDevice({ server });

  await device.dispatch(scanCode(TAPE_BARCODE));

  expect(device.select(selectActiveItemId)).toBe(TAPE.id);
});

test('with a complete copy, an unknown code causes no request', async () => {
  const device = await startDevice();

  await device.dispatch(scanCode('0000'));

  expect(device.server.listRequests('GET /items')).toEqual([]);
});

test('a scan waits for the cache to load', async () => {
  const device = await startDevice();
  const { cache } = device.services.storage;
  const getMany = cache.getMany.bind(cache);
  cache.getMany = keys =>
    keys[0].startsWith('catalog/')
      ? new Promise(resolve => setTimeout(resolve, SECOND_MS, getMany(keys)))
      : getMany(keys);
  await device.setIsOnline(false);
  await device.startApp();

  await device.dispatch(scanCode(TAPE_BARCODE));
  await device.advanceTime(5 * SECOND_MS);

  expect(device.select(selectActiveItemId)).toBe(TAPE.id);
});
