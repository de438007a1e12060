import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures.mjs';

const logins = JSON.parse(readFileSync('dev/seed/logins.json'));

async function bookOffline(app) {
  await app.openBin();
  await app.setIsOnline(false);
  await app.bookItem('1001', 118);
  await expect(app.getText('Offline – 1 queued')).toBeVisible();
}

async function bookIntoLockedBin(app) {
  await app.openBin('C-01');
  await app.bookItem('1062', 14);
  await app.pressButton('1 failed');
}

test('acceptance 8: a count booked offline is booked once after reconnecting', async ({
  app,
  erp,
}) => {
  await bookOffline(app);
  await app.expectLine('1001', 'Queued');

  await app.setIsOnline(true);

  await app.expectLine('1001', 'Booked', { timeout: 30000 });
  expect(await erp.listMovements()).toMatchObject([
    { itemNumber: '1001', quantity: 118 },
  ]);
});

test("acceptance 11: a rejected booking shows the ERP's message and offers a retry", async ({
  app,
}) => {
  await bookIntoLockedBin(app);

  await expect(app.getText('Bin C-01 is locked for picking.')).toBeVisible();
  await expect(app.getButton('Retry')).toBeEnabled();
});

test('a retry books once the bin is unlocked', async ({ app, erp }) => {
  await bookIntoLockedBin(app);
  await erp.setBinLock('C-01', false);

  await app.pressButton('Retry');

  await expect(app.getText('All sent')).toBeVisible();
  expect(await erp.listMovements()).toMatchObject([
    { itemNumber: '1062', quantity: 14 },
  ]);
});

test('a bin that was never opened can be counted after a cold start with no server', async ({
  app,
  erp,
}) => {
  await app.openWarehouse();
  await app.page.route('**/api/**', route => route.abort());
  await app.page.routeWebSocket('**/api/**', socket => socket.close());
  await expect
    .poll(async () =>
      JSON.stringify(
        await app.page.context().storageState({ indexedDB: true }),
      ),
    )
    .toContain('Grease nipple');
  await app.page.reload();
  await expect(app.getText('W01 – Choose a bin')).toBeVisible();

  await app.scanCode('B-08');
  await app.bookItem('1021', 298);
  await app.expectLine('1021', 'Queued, system 300');
  await app.page.unrouteAll();

  await app.expectLine('1021', 'Booked', { timeout: 45000 });
  expect(await erp.getQuantity('B-08', '1021')).toBe(298);
});

test('a count made offline does not bring back stock that was issued meanwhile', async ({
  app,
  erp,
}) => {
  await bookOffline(app);
  await erp.addMovement({
    binCode: 'B-07',
    itemNumber: '1001',
    quantityChange: -120,
  });

  await app.setIsOnline(true);
  await app.pressButton('1 failed');

  await expect(
    app.getText(/^Stock has moved: 120 pcs taken out/),
  ).toBeVisible();
  expect(await erp.getQuantity('B-07', '1001')).toBe(0);
});

test('an expired session keeps the outbox until the next sign-in', async ({
  app,
  erp,
}) => {
  await bookOffline(app);
  await erp.setFault('expired_session');
  await app.setIsOnline(true);
  await expect(app.getText('1 booking is kept on this device.')).toBeVisible();

  await app.getField('Password').fill(logins.password);
  await app.pressButton('Sign in');

  await expect
    .poll(() => erp.listMovements(), { timeout: 20000 })
    .toMatchObject([{ quantity: 118 }]);
});

test("the next user sends the previous user's bookings before counting", async ({
  app,
  erp,
}) => {
  await bookOffline(app);
  await app.openMenuEntry('Settings');
  await app.pressButton('Sign out');
  await app.pressButton('Sign out anyway');
  await expect(app.getButton('Sign in')).toBeVisible();
  await app.setIsOnline(true);
  await app.signIn('operator2');

  await app.pressButton('Send 1 booking');

  await expect(app.getButton(/^Change bin: B-07/)).toBeVisible();
  expect(await erp.listMovements()).toMatchObject([
    { quantity: 118, username: 'operator2' },
  ]);
});
