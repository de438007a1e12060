import { test } from './support/fixtures.mjs';
import { pauseTimers } from './support/pageScripts.mjs';

const MESSAGE =
  'Dock 2 is closed this morning. Start with aisle B and leave the pallets by the gate for last. ';

async function bookBin(app, quantitiesByItemNumber) {
  for (const [number, quantity] of Object.entries(quantitiesByItemNumber)) {
    await app.countItem(number, quantity);
  }
  await app.pressButton('stockTake.bulkBookLines');
  await app.pressButton('bookingReview.book');
  await app.waitForText('stockTake.finished.booked');
}

test('Count progress and recount', async ({ app, openOtherApp }) => {
  const leadApp = await openOtherApp();
  await leadApp.openWarehouse('lead');
  await leadApp.captureLoadingStates(
    'progress',
    /\/warehouses\/.+\/count/,
    () => leadApp.openMenuEntry('menu.countProgress'),
  );
  await leadApp.setIsOnline(false);
  await leadApp.captureState('progress-offline', 'countProgress.offline');
  await leadApp.setIsOnline(true);
  await leadApp.captureState('progress-empty', 'countProgress.nothingCounted');

  await app.openBin('B-08');
  await bookBin(app, { 1020: 12.5, 1021: 280, 1022: 20 });
  await app.pressButton('stockTake.nextBin');
  await bookBin(app, { 1023: 8, 1024: 6, 1025: 9, 1026: 4 });
  await app.changeBin('A-03');
  await app.bookItem('1002', 156);
  await leadApp.captureState('progress', 'countProgress.recountLabel', {
    number: 1002,
  });
  await leadApp.pressButton('countProgress.newCount');
  await leadApp.captureState(
    'progress-new-count',
    'countProgress.newCountText',
  );
  await leadApp.pressButton('common.cancel');
  await leadApp.pressButton('countProgress.recountLabel', { number: 1021 });
  await leadApp.captureState(
    'progress-recount',
    'countProgress.recountPending',
  );
  await leadApp.dismissToast();
  await leadApp.pressButton('countProgress.aisle', { aisle: 'A' });
  await leadApp.captureState('progress-aisle', 'countProgress.aisleTitle');

  await leadApp.openMenuEntry('menu.sendMessage');
  await leadApp.getField('sendMessage.message').fill(MESSAGE);
  await app.page.evaluate(pauseTimers);
  await leadApp.pressButton('sendMessage.send');
  await app.page.getByText(MESSAGE).waitFor();
  await app.captureState('stock-take-message', 'notifications.messageFrom');
  await app.page.getByText(MESSAGE).waitFor({ state: 'hidden' });
  await leadApp.dismissToast();
  await leadApp.pressButton('common.back');
  await leadApp.pressRow(/^A-02/);
  await app.pressButton('stockTake.changeBin');
  await app.captureState('bins-status', 'binPicker.colleagues');
  await app.pressButton('menu.notifications');
  await app.captureState('notifications', 'notifications.new');
  await leadApp.changeBin('B-08');
  await app.pressButton('notifications.openBin');
  await app.captureState('stock-take-recount', 'binPicker.colleaguesHere');
  await app.countItem('1021', 285);
  await app.changeBin('A-04');
  await app.scanCode('1082');
  await app.pressButton('stockTake.changeBin');
  await app.captureState('bins-unbooked', 'binPicker.unbookedCounts');
});

test('Notifications without messages', async ({ app }) => {
  await app.captureLoadingStates('notifications', /\/messages/, async () => {
    await app.signIn('operator');
    await app.pressRow('W01');
    await app.pressButton('menu.notifications');
  });
  await app.loadApp();
  await app.pressButton('menu.notifications');
  await app.captureState('notifications-empty', 'notifications.empty');
  await app.loadApp('?notifications=denied');
  await app.pressButton('menu.notifications');
  await app.captureState(
    'notifications-denied',
    'notifications.permissionDenied',
  );
});

test('Menu and Send message', async ({ app, openOtherApp }) => {
  const messageField = app.getField('sendMessage.message');
  await (await openOtherApp()).openWarehouse();
  await app.openBin('B-07', 'lead');
  await app.pressButton('menu.title');
  await app.captureState('menu', 'menu.countProgress');
  await app.pressControl('menuitem', 'menu.sendMessage');
  await app.captureState('message-empty', 'sendMessage.send');
  await app.pressButton('sendMessage.warehouse');
  await app.captureState('message-warehouses', 'common.close');
  await app.pressButton('common.close');

  await messageField.fill(MESSAGE.padEnd(203, MESSAGE));
  await app.captureState('message-too-long', 'sendMessage.tooLong');
  await messageField.fill(MESSAGE.padEnd(200, MESSAGE));
  await app.captureState('message-at-limit', 'sendMessage.characterCount', {
    length: 200,
  });

  await messageField.fill(MESSAGE);
  const releaseRequests = await app.holdRequests('**/messages');
  await app.pressButton('sendMessage.send');
  await app.captureState('message-sending', 'sendMessage.sending');
  await releaseRequests({ isAborted: true });
  await app.captureState('message-failed', 'sendMessage.failed');
  await app.page.unrouteAll();
  await app.pressButton('sendMessage.send');
  await app.waitForText('sendMessage.lastSent');
  await app.dismissToast();
  await messageField.fill('Recount aisle C before 14:00');
  await app.captureState('message-sent', 'sendMessage.recipientCount');
});

test('Settings', async ({ app, erp }) => {
  await app.openWarehouse();
  await app.pressButton('menu.settings');
  await app.captureState('settings', 'settings.offlineDataSummary');
  await app.pressButton('common.language');
  await app.captureState('settings-languages', 'common.close');
  await app.pressButton('common.close');
  await app.pressButton('settings.signOut');
  await app.captureState('sign-out', 'settings.signOutText');
  await app.pressButton('common.cancel');

  await app.pressButton('settings.testScanner');
  await app.captureState('scanner-test-empty', 'settings.testEmptyTitle');
  await app.scanCode('4012345000993');
  await app.scanCode('B-07');
  await app.scanCode((await erp.getItem('1002')).barcodes[0].code);
  await app.captureState('scanner-test', 'settings.testItemDetail');
});
