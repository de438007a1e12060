/* eslint-env browser */

/** Adds `window.timerPause`. While it is a pending promise, toasts, retries and timeouts wait for it. */
export function installTimerPause() {
  const MIN_PAUSED_DELAY_MS = 2000;
  const setNativeTimeout = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...parameters) =>
    setNativeTimeout(async () => {
      if (delayMs >= MIN_PAUSED_DELAY_MS) {
        await window.timerPause?.promise;
      }
      callback(...parameters);
    }, delayMs);
}

export function pauseTimers() {
  window.timerPause ??= Promise.withResolvers();
}

export function resumeTimers() {
  window.timerPause.resolve();
  window.timerPause = null;
}

/** Resolves once the document has not changed for several frames. */
export async function waitForLayout() {
  const STABLE_FRAME_COUNT = 4;
  let frameCount = 0;
  const observer = new MutationObserver(() => (frameCount = 0));
  observer.observe(document.body, {
    attributes: true,
    childList: true,
    subtree: true,
  });
  while (frameCount < STABLE_FRAME_COUNT) {
    await new Promise(requestAnimationFrame);
    frameCount += 1;
  }
  observer.disconnect();
}

/** Icons have inline sizes, so they keep them, as on a phone. */
export function scaleFonts(fontScale) {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of rules) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property].endsWith('px')) {
        style[property] = `${parseFloat(style[property]) * fontScale}px`;
      }
    }
  }
}

/** Keeps the app's color scheme query as `window.colorSchemeQuery`. */
export function exposeColorSchemeQuery() {
  const matchNativeMedia = window.matchMedia;
  window.colorSchemeQuery = matchNativeMedia('(prefers-color-scheme: dark)');
  window.matchMedia = media =>
    media === window.colorSchemeQuery.media
      ? window.colorSchemeQuery
      : matchNativeMedia(media);
}

/** Chromium can omit this event if a render reads the query before the next frame. */
export function dispatchColorSchemeChange() {
  window.colorSchemeQuery.dispatchEvent(new Event('change'));
}
