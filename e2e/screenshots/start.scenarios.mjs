import { expect } from '@playwright/test';

import { test } from './support/fixtures.mjs';
import { password } from './support/ScenarioDriver.mjs';

const LOGIN_URL = '**/auth/login';

async function failNextSignIn(app, status, code) {
  const response = { status, json: { code, message: code } };
  await app.page.route(LOGIN_URL, route => route.fulfill(response), {
    times: 1,
  });
}

test('Launch and Sign-in', async ({ app }) => {
  await app.captureState('sign-in', 'signIn.hint');
  await app.pressButton('signIn.submit');
  await app.captureState('sign-in-missing-fields', 'signIn.passwordMissing');

  await app.signIn('operator', { password: 'wrong' });
  await app.captureState(
    'sign-in-wrong-password',
    'errors.invalid_credentials',
  );
  await app.signIn('office');
  await app.captureState('sign-in-no-permission', 'errors.permission_denied');
  await app.signIn('operator', { tenantHost: 'localhost:1' });
  await app.captureState('sign-in-unknown-erp', 'errors.unknown_tenant');
  await app.signIn('operator', { tenantHost: `http://${app.tenantHost}` });
  await app.captureState('sign-in-insecure', 'errors.insecure_host');
  await failNextSignIn(app, 429, 'too_many_attempts');
  await app.signIn('operator');
  await app.captureState('sign-in-throttled', 'errors.too_many_attempts');

  const releaseRequests = await app.holdRequests(LOGIN_URL);
  await app.pressButton('signIn.submit');
  await app.captureState('sign-in-submitting', 'signIn.submitting');
  await releaseRequests({ isAborted: true });
  await app.captureState('sign-in-unreachable', 'errors.network_error');

  await failNextSignIn(app, 401, 'one_time_code_required');
  await app.pressButton('signIn.submit');
  await app.captureState('sign-in-one-time-code', 'signIn.twoStepTitle');

  await app.page.addInitScript('delete IDBDatabase.prototype.transaction');
  await app.loadApp();
  await app.captureState('launch-error', 'errors.storage_read_failed');
});

test('Warehouse picker without warehouses', async ({ app }) => {
  await app.captureLoadingStates('warehouses', '**/warehouses', () =>
    app.signIn('unassigned'),
  );
  await app.pressButton('common.tryAgain');
  await app.captureState('warehouses-empty', 'warehousePicker.noWarehouses');
});

test('Warehouse picker and Bin picker', async ({ app }) => {
  await app.signIn('lead');
  await app.getField('warehousePicker.search').fill('Harbor');
  await app.captureState('warehouses-no-match', 'warehousePicker.noMatch');
  await app.pressButton('common.clearSearch');
  await app.captureLoadingStates('bins', /\/catalog/, () =>
    app.pressRow('W01'),
  );

  await app.loadApp();
  await app.captureState('bins', 'binPicker.itemCount');
  await app.scanCode('Z-99');
  await app.captureState('bins-not-found', 'binPicker.notFound');
  await app.dismissToast();
  await app.pressButton('binPicker.scan');
  await app.captureState('bins-camera', 'binPicker.scanHint');
  await app.getField('binPicker.search').fill('Harbor');
  await app.captureState('bins-no-match', 'binPicker.noMatch');

  await app.pressButton('common.clearSearch');
  await app.pressRow(/^A-01/);
  await app.pressButton('stockTake.changeWarehouse');
  await app.captureState('warehouses', 'warehousePicker.lastUsed');
  await app.setIsOnline(false);
  await app.pressRow('W01');
  await app.captureState('bins-offline', 'common.offlineDataAge');
  await app.pressButton('common.back');
  await app.pressRow('W02');
  await app.captureState('bins-not-downloaded', 'binPicker.notDownloaded');
});

test('Expired session', async ({ app, erp }) => {
  await app.openBin();
  await app.setIsOnline(false);
  await app.bookItem('1002', 38, 'queued');
  await erp.setFault('expired_session');
  await app.setIsOnline(true);
  await app.captureState('session-expired', 'signIn.expiredTitle');

  await app.page.route(LOGIN_URL, route => route.abort());
  await app.getField('signIn.password').fill(password);
  await app.page.getByRole('dialog').getByRole('button').last().click();
  await app.captureState('session-expired-outage', 'signIn.keepCounting');

  await app.pressButton('signIn.keepCounting');
  await app.pressButton('menu.outbox');
  await app.captureState('outbox-signed-out', 'outbox.signIn');
});

test('Incomplete offline copy', async ({ app }) => {
  let hasSentLastPage = false;
  await app.page.route(/\/catalog/, async route => {
    if (!hasSentLastPage) {
      const catalogPage = await (await route.fetch()).json();
      hasSentLastPage = !catalogPage.hasMore;
      await route.fulfill({
        json: {
          ...catalogPage,
          stock: [],
          hasMore: true,
          remainingCount: 300,
          stockAsOf: null,
        },
      });
    }
  });
  await app.signIn('operator');
  await app.pressRow('W01');
  await expect.poll(() => hasSentLastPage).toBe(true);
  await app.captureState('bins-downloading', 'warehousePicker.downloading');

  await app.captureLoadingStates('stock-take', '**/stock', () =>
    app.pressRow(/^A-01/),
  );
  await app.setIsOnline(false);
  await app.captureState(
    'stock-take-not-downloaded',
    'stockTake.notDownloaded',
  );
  await app.openMenuEntry('menu.findItem');
  await app.getField('itemSearch.placeholder').fill('glove');
  await app.captureState('search-partial', 'itemSearch.partial');
});
