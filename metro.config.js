const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { createConfig } = require('./src/config/createConfig');

const defaultConfig = getDefaultConfig(__dirname);
const serverUrl = process.env.TALLYBIN_SERVER_URL ?? '';

// Without this check, a release with an invalid address would build and then crash at start-up.
function validateServerUrl() {
  try {
    createConfig({ serverUrl });
  } catch (error) {
    throw new Error(
      `Set TALLYBIN_SERVER_URL for a release build: ${error.message}`,
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the address, so a cached transform is valid for one value only.
  cacheVersion: serverUrl,
  resolver: { blockList: /[\\/](\.venv|\.data)[\\/]/ },
  transformer: {
    // Metro calls this before each bundle, also when Gradle or Xcode starts it.
    getTransformOptions(entryPoints, options) {
      if (!options.dev) {
        validateServerUrl();
      }
      return defaultConfig.transformer.getTransformOptions();
    },
  },
});
