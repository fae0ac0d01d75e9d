import '@testing-library/react-native/dont-cleanup-after-each';

import { cleanup, configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

jest.mock('expo-image', () => ({ Image: require('react-native').Image }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer creates no native views, and a sheet requires a handle for its scroll view.
Object.defineProperty(require('react-native'), 'findNodeHandle', { value: () => 1 });

// Reanimated warns of each dependency array in @gorhom/bottom-sheet, on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The preset's mock records every call, and React makes several for each component that it renders.
performance.now = Date.now;

// The preset's frames have no interval, and throw when they fire after their test file has ended.
const FRAME_INTERVAL_MS = 16;
global.requestAnimationFrame = callback =>
  setTimeout(() => callback(Date.now()), FRAME_INTERVAL_MS);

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
