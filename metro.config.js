const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const readBuildSettings = require('./scripts/readBuildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the values of .env, so a changed value must invalidate the transform cache.
  cacheVersion: JSON.stringify(readBuildSettings()),
});
