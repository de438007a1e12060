import { readFileSync } from 'node:fs';

import { buildApiCommand } from '../dev/stack/commands.mjs';
import { createHttpClient } from '../dev/stack/createHttpClient.mjs';
import { findFreePort } from '../dev/stack/ports.mjs';
import { expect, test } from './support/fixtures.mjs';

const { password } = JSON.parse(readFileSync('dev/seed/logins.json'));
const TEXT = 'Recount aisle C before 14:00';

/** Opens W01 and waits for the fetch that follows the connection, so only a push can add a message. */
async function subscribeToWarehouse(app) {
  const catchUpFetch = app.page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'))
    .then(() => app.page.waitForResponse('**/messages?*'));
  await Promise.all([
    catchUpFetch,
    app.page.waitForResponse('**/devices'),
    app.openWarehouse('operator'),
  ]);
}

async function postLeadMessage(apiUrl, tenantHost) {
  const http = createHttpClient(apiUrl);
  const { data: session } = await http.post('/auth/login', {
    tenantHost,
    username: 'lead',
    password,
  });
  const warehouse = session.warehouses.find(({ code }) => code === 'W01');
  await http.post(
    '/messages',
    { warehouseId: warehouse.id, text: TEXT },
    { headers: { Authorization: `Bearer ${session.token}` } },
  );
}

function getMessageCards(app) {
  return app.page.getByRole('listitem').filter({ hasText: TEXT });
}

test("a lead's message is pushed to the operator and listed in Notifications", async ({
  app,
  openOtherApp,
}) => {
  await subscribeToWarehouse(app);
  const leadApp = await openOtherApp();
  await leadApp.openWarehouse('lead');

  await leadApp.openMenuEntry('Send message');
  await leadApp.getField('Message').fill(TEXT);
  await leadApp.pressButton('Send to everyone at W01');

  await app.getText('Message from T. Reyes').click();
  await expect(getMessageCards(app)).toContainText('New');
  await expect(leadApp.getText('Sent to 1 person')).toBeVisible();
});

test('a message sent through one server process reaches a socket held by another', async ({
  app,
  stack,
  erp,
}) => {
  const port = await findFreePort();
  const secondApiProcess = await stack.startProcess(buildApiCommand(port));
  await subscribeToWarehouse(app);

  await postLeadMessage(`https://localhost:${port}`, erp.tenantHost);

  await expect(app.getButton('Notifications, 1')).toBeVisible();
  await stack.killProcess(secondApiProcess);
});

test('a message missed offline arrives once', async ({ app, stack, erp }) => {
  await subscribeToWarehouse(app);
  await app.setIsOnline(false);
  await postLeadMessage(stack.apiUrl, erp.tenantHost);

  await app.setIsOnline(true);

  await app.getText('Message from T. Reyes').click();
  await expect(getMessageCards(app)).toHaveCount(1);
});

test('messages arrive again after a server restart', async ({
  app,
  stack,
  erp,
}) => {
  await subscribeToWarehouse(app);
  await stack.killProcess(stack.apiProcess);
  stack.apiProcess = await stack.startProcess(buildApiCommand(stack.apiPort));

  await postLeadMessage(stack.apiUrl, erp.tenantHost);

  await expect(app.getButton('Notifications, 1')).toBeVisible();
});
