import { screen } from '@testing-library/react-native';

import { bookItem } from '../../../dev/testing/counting';
import { BIN_B07, BIN_B08, BOLT } from '../../../dev/testing/fixtures';
import {
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import {
  buildPresence,
  buildRecount,
  buildSummary,
  publishBinStatus,
} from '../../../dev/testing/routes/stocktakes';
import { startDevice } from '../../../dev/testing/TestDevice';
import { updatePreferences } from '../../store/preferences/slice';

async function openPicker(bin, status) {
  const device = await startDevice({ binId: null });
  publishBinStatus(device.server, bin, status);
  await renderApp(device);
}

const listRows = () => screen.queryAllByRole('button', { name: /[A-Z]-\d/ });

test.each([
  [/Counted · /, { summary: buildSummary(4) }],
  [/1 of 4 counted/, { summary: buildSummary(1, 3) }],
  [/Confirmed empty/, { summary: buildSummary(0) }],
  [/J\. Okafor is counting/, { presences: [buildPresence()] }],
  [/Asked by T\. Reyes/, { recounts: [buildRecount()] }],
])('a row shows the status %s', async (expectedText, status) => {
  await openPicker(BIN_B07, status);

  expect(listRows()[0]).toHaveTextContent(expectedText);
});

test("a row shows the device's queued counts", async () => {
  const device = await startDevice();
  await device.setIsOnline(false);
  await bookItem(device, BOLT, 120);
  await device.dispatch(updatePreferences({ lastBinId: null }));

  await renderApp(device);

  expect(listRows()[0]).toHaveTextContent(/1 of 4 counted · Queued/);
});

test('a flagged bin comes first', async () => {
  await openPicker(BIN_B08, { recounts: [buildRecount()] });

  expect(listRows()[0]).toHaveTextContent(/B-08/);
});

test('"To count" leaves out counted bins', async () => {
  await openPicker(BIN_B07, { summary: buildSummary(4) });

  await pressControl('tab', 'To count 2');

  expect(screen.queryByText('B-07')).toBeNull();
});

test('"Recount" lists only flagged bins', async () => {
  await openPicker(BIN_B08, { recounts: [buildRecount()] });

  await pressControl('tab', 'Recount 1');

  expect(listRows()).toHaveLength(1);
});

test('"Recount" without flagged bins says so', async () => {
  await openPicker(BIN_B08, {});

  await pressControl('tab', 'Recount 0');

  expect(screen.getByText('Nothing to recount')).toBeOnTheScreen();
});

test('the search also finds a bin that the tab leaves out', async () => {
  await openPicker(BIN_B07, { summary: buildSummary(4) });
  await pressControl('tab', 'To count 2');

  await typeText('Search bins', 'b7');

  expect(screen.getByText('B-07')).toBeOnTheScreen();
});
