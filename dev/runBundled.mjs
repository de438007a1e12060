// Usage: node dev/runBundled.mjs [--node-flag[=value] …] SCRIPT [argument …]
// Node cannot resolve the app's extensionless imports, so SCRIPT is bundled first.
// With --jitless, also pass --no-experimental-fetch: axios loads fetch, which needs WebAssembly.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { DATA_DIRECTORY } from './stack/paths.mjs';

// Bundled CommonJS packages call `require` for Node's modules.
const REQUIRE_DEFINITION =
  "const require = process.getBuiltinModule('module').createRequire(import.meta.url);";

async function runNode(nodeArguments) {
  const child = spawn(process.execPath, nodeArguments, { stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => child.kill(signal));
  }
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

const commandArguments = process.argv.slice(2);
const scriptIndex = commandArguments.findIndex(text => !text.startsWith('-'));
if (scriptIndex === -1) {
  throw new Error('The argument SCRIPT is missing.');
}

// Inside the repository, the bundle can resolve its external packages.
mkdirSync(DATA_DIRECTORY, { recursive: true });
const outputDirectory = mkdtempSync(path.join(DATA_DIRECTORY, 'bundle-'));
const bundleFile = path.join(outputDirectory, 'script.mjs');
try {
  await build({
    entryPoints: [commandArguments[scriptIndex]],
    outfile: bundleFile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    sourcemap: true,
    banner: { js: REQUIRE_DEFINITION },
    define: { 'process.env.NODE_ENV': '"production"' },
    // These packages locate executables relative to their own files.
    external: ['esbuild', '@playwright/test'],
  });
  process.exitCode = await runNode([
    '--enable-source-maps',
    ...commandArguments.with(scriptIndex, bundleFile),
  ]);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
