import { test } from './support/fixtures.mjs';

test('Stock-take and Booking review', async ({ app, erp }) => {
  const { barcodes } = await erp.getItem('1002');
  const packBarcode = barcodes.find(({ packQty }) => packQty === 12).code;
  await app.openBin();
  await app.captureState('stock-take-uncounted', 'stockTake.states.uncounted');

  await app.countItem('1033', 18);
  await app.countItem('1014', 252.5);
  await app.bookItem('1001', 120);
  for (let index = 0; index < 3; index++) {
    await app.scanCode(packBarcode);
  }
  await app.captureState('stock-take', 'stockTake.undo');

  await app.pressButton('keypad.editQuantity');
  await app.pressKeys('3*12');
  await app.captureState('keypad', 'stockTake.saveCount');
  await app.pressKeys('.5');
  await app.captureState('keypad-invalid', 'keypad.errors.notWhole');
  await app.pressButton('common.cancel');

  await app.pressButton('stockTake.moreActions');
  await app.captureState('stock-take-line-actions', 'stockTake.clearCount');
  await app.pressButton('common.cancel');
  await app.scanCode('B-08');
  await app.captureState('stock-take-switch-bin', 'stockTake.switchBin.title');
  await app.scanCode('1001');
  await app.captureState(
    'stock-take-not-counted',
    'scanner.notCountedInPrompt',
  );
  await app.dismissToast();
  await app.pressButton('stockTake.switchBin.stay');

  await app.pressButton('stockTake.bulkBookLines');
  await app.captureState('review', 'bookingReview.skipped');
  await app.pressButton('bookingReview.countZeroOf');
  await app.captureState(
    'review-large-difference',
    'bookingReview.largeDifference',
  );
  await app.pressButton('bookingReview.book');
  await app.captureState('review-confirmation', 'bookingReview.confirm');
  await app.pressButton('bookingReview.confirm');
  await app.captureState('stock-take-finished', 'stockTake.finished.booked');

  await app.dismissToast();
  await app.pressButton('stockTake.nextBin');
  await app.changeBin('B-07');
  await app.captureState(
    'stock-take-continue',
    'stockTake.countedBefore.title',
  );
});

test('Stock-take exceptions', async ({ app, erp }) => {
  await app.openBin();
  await app.countItem('1002', 5);
  await app.pressButton('stockTake.bookLine');
  await app.captureState(
    'stock-take-large-difference',
    'stockTake.largeDifference.title',
  );
  await app.pressButton('stockTake.countAgain');

  await app.scanCode('1003');
  await app.captureState('stock-take-unexpected-item', 'stockTake.moveHere');
  await app.scanCode((await erp.getItem('1071')).barcodes[0].code);
  await app.captureState(
    'stock-take-shared-barcode',
    'stockTake.sharedBarcode.title',
  );
  await app.pressButton('common.cancel');

  await app.changeBin('D-12');
  await app.captureState('stock-take-empty', 'stockTake.emptyBin');
  await app.pressButton('binPicker.confirmEmpty');
  await app.captureState(
    'stock-take-confirmed-empty',
    'binPicker.confirmedEmpty',
  );

  await app.page.route('**/stock', route => route.abort());
  await app.changeBin('C-05');
  await app.captureState(
    'stock-take-refresh-failed',
    'stockTake.refreshFailed',
  );
  await app.pressRow(/^Epoxy adhesive/);
  await app.captureState('stock-take-tracked-item', 'errors.tracked_item');
});

test('Stock-take camera', async ({ app }) => {
  await app.loadApp('?camera=denied');
  await app.openBin();
  await app.captureState('camera-denied', 'scanner.enableCamera');
  await app.loadApp('?camera=absent');
  await app.pressButton('stockTake.scan');
  await app.captureState('camera-absent', 'scanner.cameraAbsent');

  await app.loadApp();
  await app.pressButton('stockTake.scan');
  await app.setIsOnline(false);
  await app.bookItem('1001', 120, 'queued');
  await app.countItem('1002', 36);
  await app.captureState('camera-offline', 'scanner.hint');
});

test('Item search', async ({ app }) => {
  const searchField = app.getField('itemSearch.placeholder');
  await app.openBin();
  await app.pressButton('stockTake.findItem');
  await app.captureState('search-start', 'itemSearch.startTitle');
  await searchField.fill('glove');
  await app.captureState('search-results', 'itemSearch.results');
  await searchField.fill('m');
  await app.captureState('search-first-results', 'itemSearch.hasMore');
  await searchField.fill('xylophone');
  await app.captureState('search-no-match', 'itemSearch.noMatchTitle');

  await app.pressButton('common.back');
  await app.scanCode('4012345000993');
  await app.captureState('search-unknown-barcode', 'itemSearch.unknownBarcode');
});

test('Seven-digit quantities', async ({ app, erp }) => {
  await erp.addMovement({
    binCode: 'B-07',
    itemNumber: '1002',
    quantityChange: 1234527,
  });
  await app.openBin('B-07', 'lead');
  await app.countItem('1014', 1234567.125);
  await app.countItem('1002', 9999999);
  await app.captureState('digits-stock-take', 'stockTake.undo');
  await app.pressButton('keypad.editQuantity');
  await app.captureState('digits-keypad', 'stockTake.saveCount');
  await app.pressButton('common.cancel');
  await app.pressButton('stockTake.bulkBookLines');
  await app.captureState('digits-review', 'bookingReview.book');
  await app.pressButton('common.back');
  await app.pressButton('stockTake.bookLine');
  await app.captureState(
    'digits-large-difference',
    'stockTake.largeDifference.title',
  );
  await app.pressButton('stockTake.largeDifference.confirm');

  await app.pressButton('stockTake.correct');
  await app.captureState('digits-correction', 'corrections.submit');
  await app.pressButton('common.cancel');
  await app.openMenuEntry('menu.moveStock');
  await app.pressRow(/^Nitrile gloves/);
  await app.pressButton('moveStock.moveAll');
  await app.scanCode('A-03');
  await app.captureState('digits-move', 'moveStock.to');
  await app.openMenuEntry('menu.countProgress');
  await app.captureState('digits-progress', 'countProgress.recountLabel');
});

test('Booking review of more than 200 lines', async ({ app, stack }) => {
  const { tenantHost } = await stack.startErp({
    DEV_ERP_GENERATED: '210,1,210,1',
  });
  app.tenantHost = tenantHost;
  await app.openWarehouse();
  const stockResponse = app.page.waitForResponse('**/stock');
  await app.scanBinLabel('G001-01');
  for (const { number } of (await (await stockResponse).json()).lines) {
    await app.scanCode(number);
  }
  await app.pressButton('stockTake.bulkBookLines');
  await app.captureState('review-batches', 'bookingReview.batches');
});
