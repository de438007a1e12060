import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';

import { build } from 'esbuild';

function createDateClass(clock) {
  const getTime = () => Date.now() + clock.offsetMs;

  return class DeviceDate extends Date {
    static now = getTime;

    constructor(...parameters) {
      super(...(parameters.length === 0 ? [getTime()] : parameters));
    }
  };
}

/**
 * Bundles the store, and returns `loadApp(clock)`. That evaluates a copy whose `Date` is off by
 * `clock.offsetMs`, and returns the exports of createStore.js.
 */
export async function buildClockedApp() {
  const { outputFiles } = await build({
    entryPoints: ['src/store/createStore.js'],
    bundle: true,
    write: false,
    platform: 'node',
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  const evaluateBundle = compileFunction(outputFiles[0].text, [
    'module',
    'require',
    'Date',
  ]);

  return function loadApp(clock) {
    const appModule = {};
    evaluateBundle(
      appModule,
      createRequire(import.meta.url),
      createDateClass(clock),
    );
    return appModule.exports;
  };
}
