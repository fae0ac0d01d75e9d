import '@testing-library/react-native/dont-cleanup-after-each';

import { cleanup, configure } from '@testing-library/react-native';

jest.mock('expo-image', () => ({ Image: require('react-native').Image }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The test renderer creates no native views, so a sheet's scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Reanimated reports each dependency array of @gorhom/bottom-sheet through warnOnce, which captures
// a stack on every render. Its other warnings stay on.
jest.mock('react-native-reanimated/lib/module/common/logger', () => {
  const loggerModule = jest.requireActual('react-native-reanimated/lib/module/common/logger');
  return { ...loggerModule, logger: { ...loggerModule.logger, warnOnce: () => {} } };
});

// The preset's mock records every call, and React makes several for each component that it renders.
performance.now = Date.now;

// The automatic cleanup first yields to timers, whose state updates would then be outside act().
afterEach(cleanup);

// The first render in a file loads React Native's lazy modules, which exceeds the default 1 s.
configure({ asyncUtilTimeout: 10_000 });

// Screen transitions, Paper's fades and list layout set state from their own timers, which
// no test can wrap in act(). React's warning stays on for every other component.
const LIBRARY_COMPONENT_NAMES = [
  'StackView',
  'BottomTabView',
  'Animated(View)',
  'VirtualizedList',
  'ForwardRef(FlashList)',
  'ViewHolderCollection',
];
const logError = console.error;

console.error = (format, ...args) => {
  const isActWarning = String(format).includes('not wrapped in act');
  if (!(isActWarning && LIBRARY_COMPONENT_NAMES.includes(args[0]))) {
    logError(format, ...args);
  }
};
