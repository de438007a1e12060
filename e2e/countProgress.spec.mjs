import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from './support/fixtures.mjs';

function readMails(stack) {
  const directory = path.join(stack.directory, 'mail');
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('');
}

async function bookItems(app, quantitiesByItemNumber) {
  for (const [itemNumber, quantity] of Object.entries(quantitiesByItemNumber)) {
    await app.bookItem(itemNumber, quantity);
    await app.expectLine(itemNumber, 'Booked');
  }
}

test('two operators count while a lead watches, requests a recount and receives the report', async ({
  app: leadApp,
  openOtherApp,
  stack,
}) => {
  test.slow();
  const [firstApp, secondApp] = [await openOtherApp(), await openOtherApp()];
  const difference = leadApp.page.getByRole('listitem');
  await leadApp.openWarehouse('lead');

  await test.step('the lead sees who counts where', async () => {
    await firstApp.openBin('B-08', 'operator');
    await secondApp.openBin('B-09', 'operator2');

    await expect(leadApp.getButton(/B-08/)).toContainText(
      'M. Lind is counting',
    );
    await expect(leadApp.getButton(/B-09/)).toContainText(
      'J. Okafor is counting',
    );
  });

  await test.step('the progress follows the bookings', async () => {
    await leadApp.openMenuEntry('Count progress');
    await expect(leadApp.getField('Bins counted: 0/48')).toBeVisible();

    await bookItems(firstApp, { 1020: 12.5, 1021: 280, 1022: 20 });
    await bookItems(secondApp, { 1023: 8, 1024: 6, 1025: 9, 1026: 4 });

    await expect(leadApp.getField('Bins counted: 2/48')).toBeVisible();
    await expect(difference).toContainText('B-08 · 300 → 280 pcs');
  });

  await test.step('the other operator recounts the difference', async () => {
    await leadApp.pressButton('Recount item 1021 in bin B-08');
    await secondApp.pressButton('Notifications, 1');
    await secondApp.pressButton('Open B-08');
    await expect(secondApp.getButton(/Recount 1021/)).toBeVisible();

    await bookItems(secondApp, { 1021: 285 });

    await expect(difference).toContainText(
      /−15.*M\. Lind counted 280.*J\. Okafor recounted 285/,
    );
    await expect(firstApp.getButton(/Recount 1021/)).toBeHidden();
  });

  await test.step('the report has both counts', async () => {
    await leadApp.pressButton('Email me the report');

    await expect
      .poll(() => readMails(stack))
      .toMatch(
        /To: t\.reyes@example\.com.*,300,280,-20,,,M\. Lind,.*,280,285,5,,,J\. Okafor,/s,
      );
  });
});

test('an empty bin confirmed offline is counted until a new count starts', async ({
  app,
  openOtherApp,
}) => {
  const leadApp = await openOtherApp();
  await leadApp.openWarehouse('lead');
  await leadApp.openMenuEntry('Count progress');
  await app.openBin('D-12');

  await app.setIsOnline(false);
  await app.pressButton('Confirm empty');
  await app.setIsOnline(true);
  await expect(leadApp.getField('Bins counted: 1/48')).toBeVisible();

  await leadApp.pressButton('Start a new count');
  await leadApp.pressButton('Start new count');
  await expect(leadApp.getField('Bins counted: 0/48')).toBeVisible();
  await expect(app.getButton('Confirm empty')).toBeVisible();
});
