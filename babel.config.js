const path = require('node:path');

const ENVIRONMENT_MODULE_PATH = path.join(__dirname, 'src', 'config', 'environment.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      // The plugin also inlines every `process.env` read, so it is confined to one module.
      test: filename => filename === ENVIRONMENT_MODULE_PATH,
      plugins: [['module:react-native-dotenv', { path: path.join(__dirname, '.env'), safe: true }]],
    },
  ],
};
