import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('expo-image', () => ({ Image: require('react-native').Image }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The first render in a file loads React Native's lazy modules, which exceeds the default 1 s.
configure({ asyncUtilTimeout: 10_000 });
