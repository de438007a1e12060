import { expect, test } from './support/fixtures.mjs';

const HUMAN_TYPING = { delay: 300 };
const UNKNOWN_CODE = '4012345000993';

let boltBarcode;

async function expectCount(app, itemNumber, count) {
  const line = app.page.getByLabel(`, ${itemNumber}, ${count} pcs, Counted`);
  await expect(line).toBeVisible();
}

test.beforeEach(async ({ app, erp }) => {
  boltBarcode = (await erp.getItem('1001')).barcodes[0].code;
  await app.openWarehouse();
  await app.scanCode('B-07');
  await expect(app.getButton('Find an item')).toBeVisible();
});

test('forty scans without a pause all count, with Enter or Tab', async ({
  app,
}) => {
  await app.page.keyboard.type(`${boltBarcode}\n${boltBarcode}\t`.repeat(20));

  await expectCount(app, '1001', 40);
});

test('a scan right after a tap counts and does not press that button', async ({
  app,
}) => {
  await app.scanCode('1002');
  await app.scanCode(boltBarcode);
  await expectCount(app, '1001', 1);

  await app.pressButton('One more');
  await app.scanCode('1002');

  await expectCount(app, '1002', 2);
  await expectCount(app, '1001', 2);
});

test('a scan that stalls with the keypad open saves the typed count and then counts', async ({
  app,
}) => {
  await app.pressButton('Enter the count of item 1002');
  await app.page.keyboard.type('36', HUMAN_TYPING);

  await app.page.keyboard.type(boltBarcode.slice(0, 7));
  await app.page.waitForTimeout(300);
  await app.scanCode(boltBarcode.slice(7));

  await expectCount(app, '1002', 36);
  await expectCount(app, '1001', 1);
});

test("a scan never lands in the tablet's fixed keypad", async ({ app }) => {
  await app.page.setViewportSize({ width: 1280, height: 800 });
  await app.scanCode('1002');
  await expectCount(app, '1002', 1);

  await app.page.keyboard.type('7', HUMAN_TYPING);
  await app.scanCode(boltBarcode);

  await expectCount(app, '1001', 1);
  await expectCount(app, '1002', 7);
});

test('typing replaces the prefilled unknown barcode', async ({ app }) => {
  const field = app.page.getByRole('searchbox');
  await app.scanCode(UNKNOWN_CODE);
  await expect(app.getText('No matching item')).toBeVisible();

  await app.page.keyboard.type('nut', HUMAN_TYPING);

  await expect(field).toHaveValue('nut');
});

test('scans count from the focused search field onwards', async ({ app }) => {
  await app.pressButton('Find an item');
  await app.page.getByRole('searchbox').pressSequentially('nut', HUMAN_TYPING);

  await app.scanCode(boltBarcode);
  await app.scanCode(boltBarcode);

  await expectCount(app, '1001', 2);
});

test('each click on a sample label of the preview camera counts', async ({
  app,
}) => {
  await app.pressButton('Scan');

  await app.getButton(`Sample label ${boltBarcode}`).click({ clickCount: 3 });

  await expectCount(app, '1001', 3);
});
