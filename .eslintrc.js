const HERMES_MESSAGE = 'Hermes does not implement this on every platform.';

function restrictOnHermes(entry) {
  return { ...entry, message: HERMES_MESSAGE };
}

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'crypto', 'Iterator', 'window', 'document'].map(name =>
      restrictOnHermes({ name }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Date', property: 'parse' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
    ].map(restrictOnHermes),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'Property[key.name="signDisplay"]',
      'Property[key.name="notation"]',
      // Iterator helpers, such as map.values().filter(…).
      'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
    ].map(selector => restrictOnHermes({ selector })),
  ],
};

const IMPORT_ZONES = [
  { target: ['./src', './App.jsx', './index.js'], from: ['./dev', './test', './server', './e2e'] },
  { target: ['./App.jsx', './src/!(native)/**'], from: './src/native' },
  { target: './src/domain', from: './src', except: ['./domain', './config/builtInNetworks.js'] },
  { target: './src/database', from: './src', except: ['./database', './domain', './config'] },
  { target: './src/services', from: ['./src/components', './src/hooks', './src/screens'] },
  { target: ['./src/screens', './src/components', './src/hooks'], from: './src/database' },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['import'],
  env: { es2022: true },
  globals: { Response: 'readonly' },
  ignorePatterns: ['android/', 'ios/', 'build/', 'server/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } },
    'import/extensions': ['.js', '.jsx', '.mjs'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/default': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
        'newlines-between': 'always',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 2022, sourceType: 'module', ecmaFeatures: { jsx: true } },
      rules: { 'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off' },
    },
    {
      files: ['src/**', './App.jsx', './index.js'],
      rules: { ...HERMES_RULES, 'no-console': 'error', 'react-native/no-color-literals': 'error' },
    },
    { files: ['dev/**', 'e2e/**', 'benchmarks/**'], env: { browser: true, node: true } },
    { files: ['./*.js', 'scripts/**'], env: { node: true } },
    { files: ['test/**', '__tests__/**'], env: { jest: true, node: true } },
  ],
};
