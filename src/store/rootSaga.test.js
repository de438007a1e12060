import { bookItem, getLastBooking } from '../../dev/testing/counting';
import { BOLT } from '../../dev/testing/fixtures';
import { startDevice } from '../../dev/testing/TestDevice';
import { SECOND_MS } from '../domain/duration';
import { correctCount, requestDiscard } from './outbox/actions';
import { selectDiscardPrompt } from './outbox/selectors';

let device;

beforeEach(async () => {
  device = await startDevice();
});

async function restartOutboxSaga() {
  console.error.mockImplementationOnce(() => {});
  // The missing payload makes the saga throw.
  await device.dispatch(correctCount());
  expect(console.error).toHaveBeenCalledTimes(1);
  console.error.mockClear();
  await device.advanceTime(SECOND_MS);
}

test.each([
  ['being sent', () => new Promise(() => {})],
  ['waiting for a retry', () => Promise.reject(new Error('Reset.'))],
])(
  'a restarted outbox saga sends a booking that was %s',
  async (_name, handleRequest) => {
    const restoreHandler = device.server.setHandler(
      'POST /bookings',
      handleRequest,
    );
    await bookItem(device, BOLT, 118);
    restoreHandler();

    await restartOutboxSaga();

    expect(getLastBooking(device).state).toBe('booked');
  },
);

test('a restarted outbox saga closes its discard prompt', async () => {
  await device.setIsOnline(false);
  const { localId } = await bookItem(device, BOLT, 118);
  await device.dispatch(requestDiscard([localId]));

  await restartOutboxSaga();

  expect(device.select(selectDiscardPrompt)).toBeNull();
});
