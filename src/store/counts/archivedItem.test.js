import { countItem, getLastBooking } from '../../../dev/testing/counting';
import { BOLT } from '../../../dev/testing/fixtures';
import { startDevice } from '../../../dev/testing/TestDevice';
import { updateCatalog } from '../catalog/slice';
import { bookBin, clearCount } from './actions';
import { selectRowItemIds } from './binSelectors';

let device;

beforeEach(async () => {
  device = await startDevice();
  await device.setIsOnline(false);
  await countItem(device, BOLT, 7);
  await device.dispatch(
    updateCatalog({ changes: { deletedItemIds: [BOLT.id] } }),
  );
});

test('a counted item keeps its row after it is archived', () => {
  expect(device.select(selectRowItemIds)).toContain(BOLT.id);
});

test('the row of an archived item survives a restart', async () => {
  await device.startApp();

  expect(device.select(selectRowItemIds)).toContain(BOLT.id);
});

test('a bulk booking includes the count of an archived item', async () => {
  await device.dispatch(bookBin());

  expect(getLastBooking(device)).toMatchObject({
    quantity: 7,
    item: { description: BOLT.description },
  });
});

test('clearing the count of an archived item removes its row', async () => {
  await device.dispatch(clearCount(BOLT.id));

  expect(device.select(selectRowItemIds)).not.toContain(BOLT.id);
});
