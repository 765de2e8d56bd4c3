const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const SETTINGS_PATH = path.join(__dirname, '..', '.env');

/** Returns the variables of .env, which a fresh clone does not have. */
module.exports = function readBuildSettings() {
  return fs.existsSync(SETTINGS_PATH) ? parseEnv(fs.readFileSync(SETTINGS_PATH, 'utf8')) : {};
};
