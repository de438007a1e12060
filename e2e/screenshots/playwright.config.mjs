import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config.mjs';

// Writes screenshots/<project>/<size>-<color scheme>/<state>.png. To capture only a part:
// SIZES=handheld,phone COLOR_SCHEMES=dark npm run screenshots -- --project=de --grep=Outbox
export default defineConfig(baseConfig, {
  testMatch: '*.scenarios.mjs',
  outputDir: '../../screenshots/test-results',
  timeout: 600000,
  use: { contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en', use: { locale: 'en-US' } },
    { name: 'de', use: { locale: 'de-DE' } },
    {
      name: 'stress',
      use: { locale: 'pl-PL', fontScale: 1.3, hasLongDescription: true },
    },
  ],
});
