import { expect, test } from './support/fixtures.mjs';

test.beforeEach(async ({ app }) => {
  await app.openBin();
  await app.bookItem('1033', 20);
  await app.expectLine('1033', 'Booked');
});

async function enterCorrectionTo18(app) {
  await app.openMenuEntry('Corrections');
  await app.pressButton(/^Ball bearing/);
  await app.pressButton('One less');
  await app.pressButton('One less');
  await app.page.getByRole('radio', { name: 'Damage' }).click();
}

test('acceptance 10: a count of 20 is corrected to 18 for damage', async ({
  app,
  erp,
}) => {
  await enterCorrectionTo18(app);
  const request = app.page.waitForRequest('**/bookings');

  await app.pressButton('Book correction');

  await expect(app.getText('Corrected')).toBeVisible();
  expect((await request).postDataJSON().lines).toMatchObject([
    { type: 'correction', quantity: 18, previousQty: 20, reason: 'damage' },
  ]);
  expect(await erp.getQuantity('B-07', '1033')).toBe(18);
});

test('a correction keeps a pick that was made since the count', async ({
  app,
  erp,
}) => {
  await erp.addMovement({
    binCode: 'B-07',
    itemNumber: '1033',
    quantityChange: -5,
  });
  await enterCorrectionTo18(app);
  await expect(app.getText(/goes from 15 pcs to 13 pcs/)).toBeVisible();

  await app.pressButton('Book correction');

  await expect(app.getText('Corrected')).toBeVisible();
  expect(await erp.getQuantity('B-07', '1033')).toBe(13);
});
