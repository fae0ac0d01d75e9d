const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const accessibilityPlugin = require('eslint-plugin-react-native-a11y');

const TEST_FILES = ['**/*.test.js'];
const JEST_GLOBALS = ['jest', 'expect', 'beforeAll', 'beforeEach', 'afterEach', 'afterAll'];
const NODE_GLOBALS = [
  'AbortSignal',
  'Buffer',
  'MessageEvent',
  'performance',
  'Response',
  'structuredClone',
];
const HERMES_GLOBALS = ['atob', 'btoa', 'TextEncoder'];
const DOM_GLOBALS = ['window', 'document', 'navigator', 'alert'];

const IMPORT_ORDER = {
  groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
  'newlines-between': 'always',
  alphabetize: { order: 'asc', caseInsensitive: true },
  named: true,
};

// Highest layer first. A layer imports only from the layers after it, plus route names and limits.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['utils'],
  ['theme', 'locales', 'config'],
].map(directories => directories.map(directory => `./src/${directory}`));

const layerZones = LAYERS.flatMap((target, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map(from => ({
      target,
      from,
      except: ['./routes.js', './api/generated/limits.js'],
      message: 'A layer must not import from a higher layer.',
    })),
);

const importZones = [
  ...layerZones,
  { target: ['./src', './index.js'], from: './dev', message: 'Only tests import from dev/.' },
  {
    target: './src/components/ui',
    from: ['./src/store', './src/services'],
    message: 'UI primitives receive their data through props.',
  },
  {
    target: ['./src/*.js', './src/!(services)/**', './src/services/!(native)/**'],
    from: './src/services/native',
    message: 'Get native adapters from useServices().',
  },
];

function declareGlobals(names) {
  return { globals: Object.fromEntries(names.map(name => [name, 'readonly'])) };
}

module.exports = [
  { ignores: ['android', 'ios', 'server', 'dist', 'coverage', 'src/services/api/generated'] },
  ...reactNativeConfig,
  {
    languageOptions: declareGlobals(HERMES_GLOBALS),
    linterOptions: { noInlineConfig: true },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver()],
    },
    rules: {
      curly: 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': ['error', IMPORT_ORDER],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: TEST_FILES,
    plugins: { 'react-native-a11y': accessibilityPlugin },
    rules: {
      ...accessibilityPlugin.configs.basic.rules,
      // Hints are optional on both platforms; roles, labels and states are required.
      'react-native-a11y/has-accessibility-hint': 'off',
      'import-x/no-default-export': 'error',
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', ...DOM_GLOBALS],
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
    },
  },
  {
    files: ['dev/**', 'e2e/**', 'scripts/**', ...TEST_FILES],
    languageOptions: declareGlobals(NODE_GLOBALS),
  },
  {
    files: ['dev/testing/**'],
    languageOptions: declareGlobals(JEST_GLOBALS),
  },
];
