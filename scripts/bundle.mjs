// npm run bundle: checks that the release bundles build, compile and contain no development code.
// Gradle and Xcode make their own bundles, so this output is never shipped.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const EXAMPLE_SERVER_URL = 'https://tallybin.example.com';
const FORBIDDEN_DIRECTORIES = ['dev', 'node_modules/react-native-web'];
const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    env: { TALLYBIN_SERVER_URL: EXAMPLE_SERVER_URL, ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function isForbiddenSource(sourcePath) {
  return FORBIDDEN_DIRECTORIES.some(directory =>
    path.resolve(sourcePath).startsWith(path.resolve(directory) + path.sep),
  );
}

function validateSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath));
  const forbiddenSources = sources.filter(isForbiddenSource);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code:\n${forbiddenSources.join('\n')}`,
    );
  }
}

function buildBundle(platform) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  validateSources(sourceMapPath);
  runCommand(HERMESC_PATHS[process.platform], [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(1)} MB`);
}

try {
  PLATFORMS.forEach(buildBundle);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
