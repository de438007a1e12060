import { screen } from '@testing-library/react-native';

import {
  BIN_LOCKED_ERROR,
  bookItem,
  buildStockMovedError,
} from '../../../dev/testing/counting';
import { BIN_B08, BOLT, GLOVES } from '../../../dev/testing/fixtures';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { dropBookingResponses } from '../../../dev/testing/routes/bookings';
import { startDevice } from '../../../dev/testing/TestDevice';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import { openBin } from '../../store/preferences/slice';

const SUPERSEDED_ERROR = { code: 'superseded', message: 'Superseded.' };

let device;
let server;

beforeEach(async () => {
  device = await startDevice();
  server = device.server;
});

async function openOutbox() {
  await renderApp(device);
  if (screen.queryByText('You have counted this bin before')) {
    await pressButton('Continue');
  }
  await openMenuEntry(/^Outbox/);
}

async function bookWithRejection(item, error) {
  server.bookingErrors[item.id] = error;
  await bookItem(device, item, 118);
  delete server.bookingErrors[item.id];
}

async function bookDuringOutage(item) {
  const endOutage = server.setError('POST /bookings', 503, 'erp_unavailable');
  await bookItem(device, item, 118);
  return endOutage;
}

function listCardActions() {
  return screen
    .getAllByText(/^(Discard|Retry|Book anyway|Recount)$/)
    .map(({ props }) => props.children);
}

test('an empty outbox says that everything is sent', async () => {
  await openOutbox();

  expect(screen.getByText('All sent')).toBeVisible();
});

test("a rejected booking shows the ERP's message", async () => {
  await bookWithRejection(BOLT, BIN_LOCKED_ERROR);

  await openOutbox();

  expect(screen.getByText(BIN_LOCKED_ERROR.message)).toBeVisible();
});

test('a tab lists only its own bookings', async () => {
  await bookWithRejection(BOLT, BIN_LOCKED_ERROR);
  await bookDuringOutage(GLOVES);
  await openOutbox();

  await pressControl('tab', 'Pending 1');

  expect(screen.getByText(GLOVES.description)).toBeVisible();
  expect(screen.queryByText(BOLT.description)).toBeNull();
});

test('a waiting booking counts down to its next attempt', async () => {
  await bookDuringOutage(BOLT);
  await openOutbox();

  await advanceTime(2 * SECOND_MS);

  expect(
    screen.getByText('The ERP is not responding. Next try in 28 s'),
  ).toBeVisible();
});

test('"Retry" sends a waiting booking at once', async () => {
  const endOutage = await bookDuringOutage(BOLT);
  await openOutbox();
  endOutage();

  await pressButton('Retry');

  expect(screen.getByText('All sent')).toBeVisible();
});

test('a booking says when its automatic retries have stopped', async () => {
  await bookDuringOutage(BOLT);
  await device.advanceTime(13 * MINUTE_MS);

  await openOutbox();

  expect(screen.getByText(/^Automatic retries have stopped/)).toBeVisible();
});

test('a booking says that it waits for an earlier one of its line', async () => {
  await bookDuringOutage(BOLT);
  await bookItem(device, BOLT, 119);

  await openOutbox();

  expect(screen.getByText(/^Waiting for an earlier booking/)).toBeVisible();
});

test('a booking cannot be discarded while it is being sent', async () => {
  server.setHandler('POST /bookings', () => new Promise(() => {}));
  await bookItem(device, BOLT, 118);

  await openOutbox();

  expect(screen.getByText('Sending')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Discard' })).toBeDisabled();
});

test('a rejected booking can only be discarded once its line has a newer one', async () => {
  await bookWithRejection(BOLT, BIN_LOCKED_ERROR);
  await bookItem(device, BOLT, 119);

  await openOutbox();

  expect(listCardActions()).toEqual(['Discard']);
});

test('a superseded booking offers a recount', async () => {
  await bookWithRejection(BOLT, SUPERSEDED_ERROR);

  await openOutbox();

  expect(listCardActions()).toEqual(['Discard', 'Recount']);
});

test('a postponed sign-in can be resumed from the outbox', async () => {
  server.setError('POST /bookings', 401, 'session_expired');
  await bookItem(device, BOLT, 118);
  await device.dispatch(openBin({ binId: BIN_B08.id }));
  await renderApp(device);
  server.setError('POST /auth/login', 503, 'erp_unavailable');
  await typeText('Password', 'any password');
  await pressButton('Sign in');
  await pressButton('Keep counting, sign in later');
  await openMenuEntry(/^Outbox/);

  await pressButton('Sign in to send');

  expect(screen.getByText('Session expired')).toBeOnTheScreen();
});

describe('a count whose stock has moved', () => {
  beforeEach(() => bookWithRejection(BOLT, buildStockMovedError()));

  test('shows the movement', async () => {
    await openOutbox();

    expect(
      screen.getByText(/^Stock has moved: 5 pcs taken out at \d/),
    ).toBeVisible();
  });

  test('is skipped by "Retry all"', async () => {
    await bookWithRejection(GLOVES, BIN_LOCKED_ERROR);
    await openOutbox();

    await pressButton('Retry all');

    expect(server.movements).toMatchObject([{ itemId: GLOVES.id }]);
  });

  test('opens its line, uncounted, on "Recount"', async () => {
    await device.dispatch(openBin({ binId: BIN_B08.id }));
    await openOutbox();

    await pressButton('Recount');

    expect(screen.getByLabelText(/1001, Uncounted, system 120/)).toBeVisible();
  });

  test('is booked anyway after a confirmation', async () => {
    await openOutbox();
    await pressButton('Book anyway');

    await pressButton('Book 118 pcs');

    expect(server.movements).toMatchObject([{ quantity: 118 }]);
  });
});

describe('discarding', () => {
  test('removes the booking after a confirmation', async () => {
    await bookWithRejection(BOLT, BIN_LOCKED_ERROR);
    await openOutbox();
    await pressButton('Discard');

    await pressButton('Discard');

    expect(screen.getByText('All sent')).toBeVisible();
  });

  test('keeps the booking if it is not confirmed', async () => {
    await bookWithRejection(BOLT, BIN_LOCKED_ERROR);
    await openOutbox();
    await pressButton('Discard');

    await pressButton('Keep');

    expect(screen.getByRole('tab', { name: 'Failed 1' })).toBeVisible();
  });

  test('cannot be confirmed while the server is being asked', async () => {
    server.setHandler('GET /bookings/:id', () => new Promise(() => {}));
    await bookDuringOutage(BOLT);
    await openOutbox();

    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Checking…' })).toBeBusy();
  });

  test('warns that an unanswered booking may have been booked', async () => {
    await bookDuringOutage(BOLT);
    await openOutbox();

    await pressButton('Discard');

    expect(screen.getByText(/may have been booked/)).toBeOnTheScreen();
  });

  test('says so if the booking was booked', async () => {
    dropBookingResponses(server);
    await bookItem(device, BOLT, 118);
    await openOutbox();

    await pressButton('Discard');

    expect(screen.getByText(/^This was already booked/)).toBeOnTheScreen();
  });
});
