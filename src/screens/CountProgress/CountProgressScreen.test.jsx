import { act, fireEvent, screen } from '@testing-library/react-native';

import { BIN_B07, BOLT } from '../../../dev/testing/fixtures';
import {
  openMenuEntry,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  buildDifference,
  buildSummary,
  NEW_COUNT_ROUTE,
  PROGRESS_ROUTE,
  publishBinStatus,
  REPORT_ROUTE,
} from '../../../dev/testing/routes/stocktakes';
import { startDevice } from '../../../dev/testing/TestDevice';

const RECOUNT_LABEL = 'Recount item 1001 in bin B-07';

async function openProgress(prepareDevice = () => {}) {
  const device = await startDevice({ username: 'lead', binId: null });
  await prepareDevice(device);
  await renderApp(device);
  await openMenuEntry('Count progress');
  return device;
}

test('the tiles show the totals', async () => {
  await openProgress();

  expect(screen.getByLabelText('Bins counted: 1/3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lines matching: 75%')).toBeOnTheScreen();
});

test('one difference among many lines is not rounded to 100%', async () => {
  await openProgress(({ server }) => {
    server.progress.countedLineCount = 5000;
  });

  expect(screen.getByLabelText('Lines matching: 99%')).toBeOnTheScreen();
});

test('an aisle opens its bins', async () => {
  await openProgress(({ server }) =>
    publishBinStatus(server, BIN_B07, { summary: buildSummary(4) }),
  );

  await pressButton(/Aisle B/);

  expect(screen.getByLabelText('Bins counted: 1/2')).toBeOnTheScreen();
  expect(screen.getAllByText(/^[A-Z]-\d+$/)).toHaveLength(2);
});

test('a phone shows the first five aisles until asked for all', async () => {
  await openProgress(({ server: { progress } }) => {
    progress.aisles = ['10', '1', '2', '3', '4', '5'].map(aisle => ({
      ...progress.aisles[0],
      aisle,
    }));
  });
  expect(screen.queryByText('Aisle 10')).toBeNull();

  await pressButton('Show all 6 aisles');

  expect(screen.getByText('Aisle 10')).toBeOnTheScreen();
});

test('a recounted line shows both counts and who counted', async () => {
  const counts = Object.entries({ 'M. Lind': 100, 'J. Okafor': 101 });
  await openProgress(({ server }) => {
    server.differences = [buildDifference(BOLT, counts)];
  });

  expect(screen.getByText(/^M\. Lind counted 100/)).toBeOnTheScreen();
  expect(screen.getByText(/^J\. Okafor recounted 101/)).toBeOnTheScreen();
});

test('one tap marks a difference for a recount', async () => {
  await openProgress();

  await pressButton(RECOUNT_LABEL);

  expect(screen.getByText('Recount requested')).toBeOnTheScreen();
});

test('a double tap asks once', async () => {
  const { server } = await openProgress();

  fireEvent.press(screen.getByRole('button', { name: RECOUNT_LABEL }));
  await pressButton(RECOUNT_LABEL);

  expect(server.listRequests('POST /recounts')).toHaveLength(1);
});

test('a long description is cut to the length of a message', async () => {
  const { server } = await openProgress(device => {
    device.server.differences[0].description = 'x'.repeat(200);
  });

  await pressButton(RECOUNT_LABEL);

  expect(server.listRequests('POST /recounts')[0].body.text).toHaveLength(200);
});

test('a cancelled new count does not start', async () => {
  const { server } = await openProgress();

  await pressButton('Start a new count');
  await pressButton('Cancel');

  expect(server.listRequests(NEW_COUNT_ROUTE)).toEqual([]);
});

test('a confirmed new count shows its start', async () => {
  await openProgress();

  await pressButton('Start a new count');
  await pressButton('Start new count');

  expect(screen.getByText(/^Since /)).toBeOnTheScreen();
});

test("the report's recipient is named", async () => {
  await openProgress();

  await pressButton('Email me the report');

  expect(screen.getByText(/on its way to t\.reyes@/)).toBeOnTheScreen();
});

test.each([
  [400, 'email_missing', /has no email address/],
  [503, 'report_unavailable', /cannot be created right now/],
])('a report refused with %i %s says why', async (status, code, expected) => {
  await openProgress(({ server }) =>
    server.setError(REPORT_ROUTE, status, code),
  );

  await pressButton('Email me the report');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('"Try again" loads the progress after an error', async () => {
  let endFault;
  await openProgress(({ server }) => {
    endFault = server.setError(PROGRESS_ROUTE, 500, 'server_error');
  });
  endFault();

  await pressButton('Try again');

  expect(screen.getByLabelText('Bins counted: 1/3')).toBeOnTheScreen();
});

test('without loaded figures, offline asks for a connection', async () => {
  await openProgress(device => device.setIsOnline(false));

  expect(screen.getByText('Progress needs a connection')).toBeOnTheScreen();
});

test('offline, loaded figures show their age', async () => {
  const device = await openProgress();

  await act(() => device.setIsOnline(false));

  expect(screen.getByText(/These figures are from/)).toBeOnTheScreen();
});
