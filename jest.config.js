const { availableParallelism } = require('node:os');

const preset = require('@react-native/jest-preset');

// These packages publish JSX, Flow or ES modules, which Node cannot load as they are.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@open-draft',
  '@reduxjs',
  '@rnmapbox',
  '@shopify',
  'expo',
  'immer',
  'kdbush',
  'react-redux',
  'rettime',
  'standard-navigation',
  'supercluster',
  'until-async',
];

// SWC converts libraries many times faster than Babel, which the app's code and worklets need.
const PREBUILT_MODULE_PATTERN = 'node_modules/.+(/(lib/module|dist)/.+\\.js|\\.mjs)$';
const FLOW_MODULE_PATTERN = 'node_modules/@?react-native/.+\\.js$';

function createSwcTransform(parser, lazy) {
  // A class field with only a Flow type must not be defined on the instance.
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  const jsc = { target: 'es2022', parser, transform };
  return ['@swc/jest', { sourceMaps: false, module: { type: 'commonjs', lazy }, jsc }];
}

const LIBRARY_TRANSFORMS = {
  // Like Metro's inline requires, lazy imports load only the modules that a test uses.
  [PREBUILT_MODULE_PATTERN]: createSwcTransform(
    { syntax: 'ecmascript', jsx: true },
    { patterns: ['.*'] },
  ),
  [FLOW_MODULE_PATTERN]: createSwcTransform(
    { syntax: 'flow', jsx: true, all: true, enums: true, components: true },
    false,
  ),
};

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      // Metro bundles this package from its source, so the tests run the same code.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // Their CommonJS builds load every component.
      '^(react-native-(paper|screens|svg))$': '$1/lib/module',
      // Gesture Handler imports from src, which would load a second copy of Reanimated.
      '^react-native-reanimated/src/(.+)': 'react-native-reanimated/lib/module/$1',
    },
    transform: LIBRARY_TRANSFORMS,
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/lib/commonjs/.+\\.js$',
    ],
    // Each lookup of a global in Jest's sandbox is slow, and rendering makes millions.
    sandboxInjectedGlobals: [
      'Array',
      'Boolean',
      'Error',
      'Map',
      'Math',
      'Number',
      'Object',
      'Set',
      'String',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
  };
}

module.exports = {
  testTimeout: 30_000,
  // A worker idles for about a third of its time, since each simulated press lasts 130 ms.
  maxWorkers: availableParallelism() + 1,
  projects: [
    createProject('android', ['**/*.test.js']),
    // Only the native adapters and the main flow run on both platforms.
    createProject('ios', ['**/src/services/native/**/*.test.js', '**/src/mainFlow.test.js']),
  ],
};
