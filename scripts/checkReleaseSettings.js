// Gradle and Xcode run this before they bundle a release.
const readBuildSettings = require('./readBuildSettings');

const { API_URL = '' } = readBuildSettings();

if (!URL.canParse(API_URL) || new URL(API_URL).protocol !== 'https:') {
  console.error(`error: A release requires an https:// API_URL in .env, but it is "${API_URL}".`);
  process.exitCode = 1;
}
