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

// A library's build only needs converting to CommonJS, which takes Babel minutes on a cold cache.
const PREBUILT_MODULE_PATTERN = 'node_modules/.+(/(lib/module|dist)/.+\\.js|\\.mjs)$';
const SWC_OPTIONS = {
  sourceMaps: false,
  // Like Metro's inline requires, this loads only the modules of a library that a test uses.
  module: { type: 'commonjs', lazy: { patterns: ['.*'] } },
  jsc: {
    target: 'es2022',
    parser: { syntax: 'ecmascript', jsx: true },
    transform: { react: { runtime: 'automatic' } },
  },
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
    transform: { [PREBUILT_MODULE_PATTERN]: ['@swc/jest', SWC_OPTIONS] },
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
  // The default leaves one core unused, which on two cores runs the suite in a single process.
  maxWorkers: '100%',
  projects: [
    createProject('android', ['**/*.test.js']),
    // Only the native adapters and the main flow run on both platforms.
    createProject('ios', ['**/src/services/native/**/*.test.js', '**/src/mainFlow.test.js']),
  ],
};
