import { test } from './support/fixtures.mjs';

const BOOKINGS_URL = '**/bookings';
const GLOVE_PICK = { binCode: 'B-07', itemNumber: '1002', quantityChange: -5 };

test('Outbox', async ({ app, erp }) => {
  await app.openBin('C-01');
  await app.pressButton('menu.outbox');
  await app.captureState('outbox-empty', 'outbox.empty.all');
  await app.pressButton('common.back');
  await app.bookItem('1062', 14, 'failed');
  await app.captureState('stock-take-failed', 'common.failedCount');

  await app.changeBin('B-07');
  await app.bookItem('1014', 250);
  await app.countItem('1002', 38);
  await erp.addMovement(GLOVE_PICK);
  await app.pressButton('stockTake.bookLine');
  await app.waitForText('common.failedCount', { count: 2 });
  await app.setIsOnline(false);
  await app.countItem('1027', 70);
  await app.bookItem('1001', 120, 'queued');
  await app.captureState('stock-take-all-badges', 'common.offlineQueued');

  await app.pressButton('menu.outbox');
  await app.pressControl('tab', 'outbox.tabs.pending');
  await app.captureState('outbox-offline', 'outbox.waiting.connection');
  const releaseRequests = await app.holdRequests(BOOKINGS_URL);
  await app.setIsOnline(true);
  await app.captureState('outbox-sending', 'outbox.waiting.response');
  await releaseRequests({ isAborted: true });
  await app.pressControl('tab', 'outbox.tabs.all');
  await app.captureState('outbox', 'outbox.nextTrySeconds');

  await app.pressButton('outbox.bookAnyway');
  await app.captureState('outbox-book-anyway', 'outbox.bookAnywayTitle');
  await app.pressButton('common.cancel');
  await app.pressButton('outbox.discard');
  await app.captureState('outbox-discard', 'outbox.discardTitle');
});

test('Corrections', async ({ app, erp }) => {
  await app.openBin('B-08');
  await app.openMenuEntry('menu.corrections');
  await app.captureState('corrections-empty', 'corrections.empty');
  await app.pressButton('common.back');
  await app.bookItem('1022', 20);
  await app.changeBin('B-07');
  await app.bookItem('1001', 120);
  await app.bookItem('1002', 40);

  await app.openMenuEntry('menu.corrections');
  await app.pressRow(/^Shaft seal/);
  await app.pressButton('keypad.decrease');
  await app.pressButton('keypad.decrease');
  await app.pressControl('radio', 'corrections.reasons.damage');
  await app.captureState('correction', 'corrections.submit');
  await app.pressButton('corrections.submit');
  await app.captureState('corrections', 'corrections.states.corrected');
  await app.dismissToast();

  await erp.addMovement(GLOVE_PICK);
  await app.page.getByRole('radio', { name: 'B-07' }).click();
  await app.pressRow(/^Nitrile gloves/);
  await app.pressButton('keypad.decrease');
  await app.pressControl('radio', 'corrections.reasons.other');
  await app.captureState(
    'correction-stock-moved',
    'corrections.stockMovedResult',
  );
  await app.pressButton('corrections.submit');
  await app.captureState(
    'correction-note-missing',
    'corrections.errors.noteMissing',
  );

  await app.getField('corrections.note').fill('One box was used for training');
  await app.pressButton('common.cancel');
  await app.captureState('correction-discard', 'corrections.discardTitle');
  await app.pressButton('corrections.keepEditing');
  await app.setIsOnline(false);
  await app.pressButton('corrections.submit');
  await app.captureState(
    'corrections-pending',
    'corrections.states.correctionPending',
  );
});

test('Move stock', async ({ app }) => {
  await app.openBin();
  await app.countItem('1001', 12);
  await app.openMenuEntry('menu.moveStock');
  await app.captureState('move-items', 'moveStock.items');

  await app.pressRow(/^Nitrile gloves/);
  await app.pressButton('moveStock.moveAll');
  await app.pressButton('keypad.increase');
  await app.captureState('move-too-much', 'moveStock.errors.insufficientStock');
  await app.pressButton('keypad.editQuantity');
  await app.pressKeys(12);
  await app.pressButton('moveStock.saveQuantity');
  await app.pressButton('moveStock.chooseBin');
  await app.captureState('move-target', 'moveStock.targetTitle');
  await app.pressRow(/^A-03/);
  await app.captureState('move', 'moveStock.alsoStoredIn');

  await app.pressButton('moveStock.changeItem');
  await app.scanCode('1001');
  await app.scanCode('B-08');
  await app.captureState('move-preceding-count', 'moveStock.countBookedFirst');
  await app.page.getByRole('button').last().click();
  await app.captureState(
    'move-large-difference',
    'moveStock.largeDifferenceText',
  );

  await app.pressButton('common.cancel');
  await app.pressButton('moveStock.changeItem');
  await app.scanCode('D-12');
  await app.captureState('move-empty', 'moveStock.emptyBin');
});

test("Previous user's bookings", async ({ app, stack }) => {
  const otherErp = await stack.startErp();
  await app.openBin();
  await app.setIsOnline(false);
  await app.bookItem('1002', 38, 'queued');
  await app.changeBin('C-01');
  await app.bookItem('1062', 14, 'queued');
  await app.pressButton('menu.settings');
  await app.pressButton('settings.signOut');
  await app.captureState('sign-out-with-outbox', 'settings.signOutAnyway');
  await app.pressButton('settings.signOutAnyway');
  await app.waitForText('signIn.hint');
  await app.setIsOnline(true);

  await app.signIn('operator2', { tenantHost: otherErp.tenantHost });
  await app.captureState(
    'previous-other-tenant',
    'previousBookings.otherTenant',
  );
  await app.pressButton('previousBookings.signOut');

  await app.signIn('operator2');
  await app.captureState('previous', 'previousBookings.instruction');
  const releaseRequests = await app.holdRequests(BOOKINGS_URL);
  await app.pressButton('previousBookings.send');
  await app.captureState('previous-sending', 'previousBookings.sending');
  await releaseRequests();
  await app.captureState('previous-rejected', 'previousBookings.rejected');
});
