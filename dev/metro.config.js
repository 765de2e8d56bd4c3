const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { createPreviewMiddleware } = require('./previewServer/previewMiddleware');

const projectRoot = path.resolve(__dirname, '..');
const UNWATCHED_DIRECTORIES = ['android', 'ios', 'build', 'server/node_modules'];

function createDirectoryPattern(directory) {
  const prefix = path.join(projectRoot, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  watchFolders: [projectRoot],
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
    resolveRequest,
  },
  transformer: {
    assetRegistryPath: 'react-native-web/asset-registry',
  },
  serializer: {
    // React Native's start-up code needs a native host. Without it there is also no hot reloading.
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  server: {
    enhanceMiddleware: createPreviewMiddleware,
  },
});
