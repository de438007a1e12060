import { expect, test } from '@playwright/test';

import { findLayoutProblems } from './findLayoutProblems.mjs';
import {
  dispatchColorSchemeChange,
  pauseTimers,
  resumeTimers,
  waitForLayout,
} from './pageScripts.mjs';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  handheld: { width: 320, height: 533 },
  'tablet-landscape': { width: 1280, height: 800 },
  'tablet-portrait': { width: 800, height: 1280 },
};
const SIZES = process.env.SIZES?.split(',') ?? Object.keys(VIEWPORTS);
const COLOR_SCHEMES = process.env.COLOR_SCHEMES?.split(',') ?? [
  'light',
  'dark',
];

async function resizePage(page, viewport) {
  await page.setViewportSize(viewport);
  await page.evaluate(waitForLayout);
}

/** Checks the layout and saves a picture in each size and color scheme. */
export async function captureState(page, stateName) {
  const directory = `screenshots/${test.info().project.name}`;
  await page.evaluate(pauseTimers);
  for (const size of SIZES) {
    await resizePage(page, VIEWPORTS[size]);
    expect
      .soft(await page.evaluate(findLayoutProblems), `${stateName}, ${size}`)
      .toEqual([]);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(dispatchColorSchemeChange);
      await page.evaluate(waitForLayout);
      await page.screenshot({
        path: `${directory}/${size}-${colorScheme}/${stateName}.png`,
      });
    }
  }
  await resizePage(page, VIEWPORTS.phone);
  await page.evaluate(resumeTimers);
}
