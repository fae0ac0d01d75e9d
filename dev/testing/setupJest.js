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
