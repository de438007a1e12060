import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  testMatch: '*.spec.mjs',
  outputDir: '../test-results',
  workers: 1,
  timeout: 120000,
  expect: { timeout: 20000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20000,
    // The preview's certificate comes from the development CA, which Chromium does not have.
    ignoreHTTPSErrors: true,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
});
