import { AppDriver } from './support/AppDriver.mjs';
import { expect, test } from './support/fixtures.mjs';

async function getBarcode(erp, itemNumber, packQty = 1) {
  const { barcodes } = await erp.getItem(itemNumber);
  return barcodes.find(barcode => barcode.packQty === packQty).code;
}

test('scanning a bin label opens the bin with its lines', async ({ app }) => {
  await app.openWarehouse();

  await app.scanCode('B-07');

  await expect(app.getButton('Change bin: B-07')).toBeVisible();
  await app.expectLine('1001', 'Uncounted');
  await app.expectLine('1002', 'Uncounted');
});

test.describe('in an open bin', () => {
  test.beforeEach(({ app }) => app.openBin('B-07'));

  test('three scans of a barcode count three pieces', async ({ app, erp }) => {
    const barcode = await getBarcode(erp, '1001');

    for (let index = 0; index < 3; index++) {
      await app.scanCode(barcode);
    }

    await app.expectLine('1001', '3 pcs, Counted');
  });

  test('a pack barcode raises the count by its pack quantity', async ({
    app,
    erp,
  }) => {
    await app.scanCode(await getBarcode(erp, '1002'));

    await app.scanCode(await getBarcode(erp, '1002', 12));

    await app.expectLine('1002', '13 pcs, Counted');
  });

  test('an unknown barcode opens Item search with the code', async ({
    app,
    page,
  }) => {
    await app.scanCode('4012345000993');

    await expect(app.getText('Unknown barcode')).toBeVisible();
    await expect(page.getByRole('searchbox')).toHaveValue('4012345000993');
  });

  test('a bulk booking sends one batch and reports the skipped line', async ({
    app,
    erp,
    page,
  }) => {
    await app.scanCode('B-09');
    await app.pressButton('Switch');
    await app.countItem('1023', 7);
    await app.countItem('1024', 5);
    await app.countItem('1025', 10);
    const bookingRequest = page.waitForRequest(/\/bookings$/);

    await app.pressButton('Bulk book · 3');
    await app.pressButton('Book 3 lines');

    await expect(app.getText('3 lines booked')).toBeVisible();
    await expect(app.getText('1 uncounted line was skipped.')).toBeVisible();
    expect((await bookingRequest).postDataJSON().lines).toHaveLength(3);
    expect(await erp.listMovements()).toHaveLength(3);
  });

  test('a large difference is queued only after its confirmation', async ({
    app,
    erp,
  }) => {
    await app.bookItem('1002', 5);

    await expect(app.getText('Book this large difference?')).toBeVisible();
    expect(await erp.listMovements()).toEqual([]);

    await app.pressButton('Book 5 pcs');

    await app.expectLine('1002', '5 pcs, Booked');
    expect(await erp.listMovements()).toMatchObject([{ quantityChange: -35 }]);
  });

  test('a scan after a tap counts and does not press the tapped button', async ({
    app,
    erp,
  }) => {
    const gloveBarcode = await getBarcode(erp, '1002');
    await app.scanCode(await getBarcode(erp, '1001'));
    await app.scanCode(gloveBarcode);
    await app.expectLine('1002', '1 pcs');

    await app.getLine('1001').click();
    await app.pressButton('One more');
    await app.scanCode(gloveBarcode);

    await app.expectLine('1002', '2 pcs');
    await app.expectLine('1001', '2 pcs');
  });

  test('a scan counts after a sheet has closed', async ({ app, erp }) => {
    await app.getLine('1001').click();
    await app.pressButton('More actions');
    await app.pressButton('Cancel');

    await app.scanCode(await getBarcode(erp, '1001'));

    await app.expectLine('1001', '1 pcs');
  });

  test('a scan with the keypad open saves the typed quantity and counts', async ({
    app,
    erp,
    page,
  }) => {
    const gloveBarcode = await getBarcode(erp, '1002');
    await app.openKeypad('1001');
    await page.keyboard.type('25', { delay: 400 });

    await app.scanCode(gloveBarcode);

    await app.expectLine('1002', '1 pcs');
    await app.expectLine('1001', '25 pcs');
  });

  test('a label held before the camera counts once', async ({ app, erp }) => {
    const barcode = await getBarcode(erp, '1001');
    await app.pressButton('Scan');

    await app.getButton(`Sample label ${barcode}`).click({ delay: 3000 });

    await app.expectLine('1001', '1 pcs');
  });

  test('the controls stay in position while a line is counted and booked', async ({
    app,
  }) => {
    await app.getLine('1001').click();
    const initialBox = await app.getButton('One more').boundingBox();

    await app.bookItem('1001', 120);
    await app.expectLine('1001', 'Booked');

    expect(await app.getButton('One more').boundingBox()).toEqual(initialBox);
  });
});

test('a scanned line scrolls into view among 3,000, under every tab', async ({
  page,
  stack,
}) => {
  const { tenantHost } = await stack.startErp({
    DEV_ERP_GENERATED: '3000,1,3000,1',
  });
  const app = await AppDriver.openApp(page, stack.previewUrl, tenantHost);
  await app.openBin('G001-01');

  for (const [tabName, itemNumber] of [
    ['All', '1002900'],
    ['All', '1003'],
    ['To count', '1001500'],
    ['To count', '1002900'],
    ['Differences', '1000002'],
  ]) {
    await page.getByRole('tab', { name: tabName }).click();
    await app.scanCode(itemNumber);

    await expect(app.getLine(itemNumber)).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Book line')).toBeInViewport({ ratio: 1 });
  }
});
