import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

jest.mock('expo-image', () => ({ Image: require('react-native').Image }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// @gorhom/bottom-sheet passes dependency arrays, and Reanimated warns about each on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The first render in a file loads React Native's lazy modules, which exceeds the default 1 s.
configure({ asyncUtilTimeout: 10_000 });

// Screen transitions and Paper's fades set state from their own timers, which no test can wrap in
// act(). React's warning stays on for every other component.
const ANIMATED_COMPONENT_NAMES = ['StackView', 'BottomTabView', 'Animated(View)'];
const logError = console.error;

console.error = (format, ...args) => {
  const isActWarning = String(format).includes('not wrapped in act');
  if (!(isActWarning && ANIMATED_COMPONENT_NAMES.includes(args[0]))) {
    logError(format, ...args);
  }
};
