const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so a cached transform is valid for one value only.
  cacheVersion: process.env.TALLYBIN_SERVER_URL ?? '',
  resolver: { blockList: /[\\/](\.venv|\.data)[\\/]/ },
});
