import { expect } from '@playwright/test';

import { VIEWPORTS } from './support/captureState.mjs';
import { test } from './support/fixtures.mjs';

const VIEWPORT_ABOVE_KEYBOARD = { ...VIEWPORTS.handheld, height: 300 };

test.beforeEach(({ app }) => app.page.setViewportSize(VIEWPORTS.handheld));

test('a handheld row shows the size at the end of a description', async ({
  app,
  fontScale,
}) => {
  test.skip(fontScale > 1, 'The description is wider than the row.');
  await app.openBin('A-01');

  const hiddenWidth = await app.page
    .getByText('Socket cap screw M4 × 12, A2')
    .evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth);

  expect(hiddenWidth).toBe(0);
});

test("a handheld scrolls to the error of a correction's note", async ({
  app,
}) => {
  await app.openBin();
  await app.bookItem('1001', 120);
  await app.pressButton('stockTake.correct');
  await app.pressButton('keypad.decrease');
  await app.pressControl('radio', 'corrections.reasons.other');

  await app.pressButton('corrections.submit');
  await app.page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  const errorPattern = app.buildPattern('corrections.errors.noteMissing');
  await expect(app.page.getByText(new RegExp(errorPattern))).toBeInViewport({
    ratio: 1,
  });
});
