import { screen, within } from '@testing-library/react-native';

import { WAREHOUSES } from '../../../dev/testing/fixtures';
import {
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { startDevice } from '../../../dev/testing/TestDevice';

async function openPicker(username) {
  const device = await startDevice({ username, warehouseId: null });
  await renderApp(device);
  return device;
}

test('choosing a warehouse opens its bins', async () => {
  await openPicker('lead');

  await pressButton(/W01/);

  expect(screen.getByText('W01 – Choose a bin')).toBeOnTheScreen();
});

test('the chosen warehouse is marked as last used', async () => {
  await openPicker('lead');
  await pressButton(/W02/);

  await pressButton('Back');

  const row = screen.getByRole('button', { name: /W02/ });
  expect(within(row).getByText('Last used')).toBeOnTheScreen();
});

test.each(['w02', 'PARTS spare '])(
  'the search "%s" leaves one warehouse',
  async query => {
    await openPicker('lead');

    await typeText('Search by code or name', query);

    expect(screen.getByRole('button', { name: /W0/ })).toHaveTextContent(
      /Spare parts/,
    );
  },
);

test('a search without a match says so', async () => {
  await openPicker('lead');

  await typeText('Search by code or name', 'W9');

  expect(screen.getByText('No warehouse matches “W9”')).toBeOnTheScreen();
});

test('a user without warehouses is told so', async () => {
  await openPicker('unassigned');

  expect(
    screen.getByText('No warehouses assigned to your account'),
  ).toBeOnTheScreen();
});

test('"Check again" shows a newly assigned warehouse', async () => {
  const { server } = await openPicker('unassigned');
  server.setHandler('GET /warehouses', () => ({ body: WAREHOUSES }));

  await pressButton('Check again');

  expect(screen.getByText('Central warehouse')).toBeOnTheScreen();
});

test('a failed check shows its reason', async () => {
  const { server } = await openPicker('unassigned');
  server.setError('GET /warehouses', 500, 'server_error');

  await pressButton('Check again');

  expect(screen.getByText('The server had a problem.')).toBeOnTheScreen();
});
