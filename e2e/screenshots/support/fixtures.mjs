import { test as baseTest } from '../../support/fixtures.mjs';
import { exposeColorSchemeQuery, installTimerPause } from './pageScripts.mjs';
import { ScenarioDriver } from './ScenarioDriver.mjs';

const DESCRIPTION = 'Nitrile gloves, size L';
const LONG_DESCRIPTION = DESCRIPTION.padEnd(
  200,
  ', powder-free, textured fingertips, chemical-resistant to EN ISO 374',
);

async function replaceInResponses(context, url, text, replacement) {
  await context.route(url, async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(text, replacement);
    await route.fulfill({ response, body });
  });
}

export const test = baseTest.extend({
  fontScale: [1, { option: true }],
  hasLongDescription: [false, { option: true }],

  openOtherApp: async (
    { browser, stack, erp, locale, fontScale, hasLongDescription },
    provideFixture,
  ) => {
    const contexts = [];
    await provideFixture(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript(installTimerPause);
      await context.addInitScript(exposeColorSchemeQuery);
      if (fontScale !== 1) {
        // react-native-web always reports a font scale of 1, and row heights depend on it.
        const property = `fontScale:${fontScale}`;
        await replaceInResponses(context, /\.js$/, 'fontScale:1', property);
      }
      if (hasLongDescription) {
        const url = /\/api\/.*(catalog|stock|differences)/;
        await replaceInResponses(context, url, DESCRIPTION, LONG_DESCRIPTION);
      }
      const app = new ScenarioDriver(await context.newPage(), {
        language: new Intl.Locale(locale).language,
        fontScale,
        previewUrl: stack.previewUrl,
        tenantHost: erp.tenantHost,
      });
      await app.loadApp();
      return app;
    });
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  },

  app: async ({ openOtherApp }, provideFixture) => {
    await provideFixture(await openOtherApp());
  },
});
