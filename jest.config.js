const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'country-to-currency',
  'gifted-charts-core',
  'immer',
  'kdbush',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

// The zone has daylight saving time and differs from UTC, so tests catch date arithmetic in UTC.
process.env.TZ = 'Europe/Berlin';

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  transform: {
    '\\.[jt]sx?$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    { ...sharedConfig, displayName: 'app', globals: { SQLITE_VERSION: 'current' } },
    {
      // Android 7 ships SQLite 3.9, so everything that runs SQL is also tested on 3.8.7.
      ...sharedConfig,
      displayName: 'legacy-sqlite',
      globals: { SQLITE_VERSION: 'legacy' },
      testMatch: ['<rootDir>/__tests__/{database,services}/**/*.test.js'],
    },
  ],
};
