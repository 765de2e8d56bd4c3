const fs = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// The Firebase packages fail without their configuration file. `null` turns autolinking off.
const unlinkedPlatforms = Object.fromEntries(
  Object.entries(FIREBASE_FILES)
    .filter(([, filePath]) => !fs.existsSync(path.join(__dirname, filePath)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: unlinkedPlatforms },
    '@react-native-firebase/crashlytics': { platforms: unlinkedPlatforms },
  },
};
