import { test as baseTest } from '@playwright/test';

import { IsolatedStack } from '../../dev/stack/IsolatedStack.mjs';
import { AppDriver } from './AppDriver.mjs';
import { ErpDriver } from './ErpDriver.mjs';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  stack: [
    // Playwright requires a destructuring pattern as the first parameter.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provideFixture) => {
      const stack = new IsolatedStack();
      try {
        await stack.startServer();
        await stack.startPreview();
        await provideFixture(stack);
      } finally {
        await stack.deleteStack();
      }
    },
    { scope: 'worker', timeout: 300000 },
  ],

  // Each test has its own ERP and tenant, so it shares no data with other tests.
  erp: async ({ stack }, provideFixture, testInfo) => {
    const { tenantHost, erpProcess } = await stack.startErp();
    await provideFixture(new ErpDriver(tenantHost));
    await stack.killProcess(erpProcess);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('processes.log', { path: stack.logFile });
    }
  },

  app: async ({ page, stack, erp }, provideFixture) => {
    await provideFixture(
      await AppDriver.openApp(page, stack.previewUrl, erp.tenantHost),
    );
  },

  // Opens the app on another device, which is a browser context with its own storage.
  openOtherApp: async ({ browser, stack, erp }, provideFixture) => {
    const contexts = [];
    await provideFixture(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return AppDriver.openApp(
        await context.newPage(),
        stack.previewUrl,
        erp.tenantHost,
      );
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
