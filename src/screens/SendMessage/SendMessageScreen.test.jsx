import { screen } from '@testing-library/react-native';

import { WAREHOUSES } from '../../../dev/testing/fixtures';
import {
  openMenuEntry,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { startDevice } from '../../../dev/testing/TestDevice';

const TEXT = 'Recount aisle C before 14:00';
const SEND_LABEL = 'Send to everyone at W01';

let server;

beforeEach(async () => {
  const device = await startDevice({ username: 'lead' });
  server = device.server;
  await renderApp(device);
  await openMenuEntry('Send message');
  await typeText('Message', TEXT);
});

test('the field counts its characters', () => {
  expect(screen.getByText('28 / 200')).toBeOnTheScreen();
});

test.each([
  ['a blank text', ' \n ', true],
  ['200 characters', 'a'.repeat(200), false],
  ['201 characters', 'a'.repeat(201), true],
])(
  '%s decides whether the button is disabled',
  async (_name, text, disabled) => {
    await typeText('Message', text);

    expect(
      screen.getByRole('button', { name: SEND_LABEL, disabled }),
    ).toBeOnTheScreen();
  },
);

test('a text over the limit says how much to remove', async () => {
  await typeText('Message', 'a'.repeat(203));

  expect(screen.getByText('Remove 3 characters.')).toBeOnTheScreen();
});

test('the button shows that a send is in progress', async () => {
  server.setHandler('POST /messages', () => new Promise(() => {}));

  await pressButton(SEND_LABEL);

  expect(screen.getByRole('button', { name: 'Sending…' })).toBeBusy();
});

test('a sent message shows its recipient count', async () => {
  await startDevice({ server, username: 'operator' });
  await startDevice({ server, username: 'operator2' });

  await pressButton(SEND_LABEL);

  expect(screen.getByText('Sent to 2 people')).toBeOnTheScreen();
});

test('a successful send empties the field', async () => {
  await pressButton(SEND_LABEL);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a failed send shows its reason and keeps the text', async () => {
  server.setError('POST /messages', 403, 'lead_required');

  await pressButton(SEND_LABEL);

  expect(screen.getByText(/Only shift leads can do this/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);
});

test('the text survives leaving the screen', async () => {
  await pressButton('Back');

  await openMenuEntry('Send message');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);
});

test('the message goes to the chosen warehouse', async () => {
  await pressButton('Warehouse, W01 · Central warehouse');
  await pressControl('radio', /W02/);

  await pressButton('Send to everyone at W02');

  expect(server.messages).toMatchObject([
    { warehouseId: WAREHOUSES[1].id, text: TEXT },
  ]);
});
