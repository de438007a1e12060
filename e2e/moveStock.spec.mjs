import { expect, test } from './support/fixtures.mjs';

async function waitForEmptyOutbox(app) {
  await app.openMenuEntry('Outbox');
  await expect(app.getText('All sent')).toBeVisible();
}

async function moveStock(app, quantity) {
  await app.pressButton(`Move ${quantity} pcs`);
  await expect(app.getText(/^Move to .+ saved$/)).toBeVisible();
}

test.beforeEach(({ app }) => app.openBin());

test('a transfer made offline arrives once', async ({ app, erp }) => {
  await app.setIsOnline(false);
  await app.openMenuEntry('Move stock');
  await app.pressButton(/^Nitrile gloves/);
  await app.pressButton('Move all 40');
  await app.scanCode('B-08');
  await moveStock(app, 40);

  await app.setIsOnline(true);

  await waitForEmptyOutbox(app);
  expect(await erp.listMovements()).toMatchObject([
    {
      type: 'transfer',
      itemNumber: '1002',
      binCode: 'B-07',
      targetBinCode: 'B-08',
      quantityChange: -40,
    },
  ]);
});

test('moving found stock here does not double its unbooked count', async ({
  app,
  erp,
}) => {
  await app.scanCode('1003');
  await app.countItem('1003', 5);

  await app.pressButton(/^Move here from A-03/);
  await moveStock(app, 5);

  await waitForEmptyOutbox(app);
  expect(await erp.getQuantity('B-07', '1003')).toBe(5);
  expect(await erp.getQuantity('A-03', '1003')).toBe(91);
});

test('moving stock that is marked as counted does not double its booked count', async ({
  app,
  erp,
}) => {
  await app.scanCode('1003');
  await app.pressButton('Book line');
  await app.expectLine('1003', 'Booked');
  await app.openMenuEntry('Move stock');
  await expect(app.getText('Scan or choose the item')).toBeVisible();

  for (const code of ['A-03', '1003', 'B-07']) {
    await app.scanCode(code);
  }
  await app.page
    .getByRole('checkbox', { name: 'Already counted there' })
    .click();
  await moveStock(app, 1);

  await waitForEmptyOutbox(app);
  expect(await erp.getQuantity('B-07', '1003')).toBe(1);
  expect(await erp.getQuantity('A-03', '1003')).toBe(95);
});
