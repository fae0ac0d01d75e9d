import { configure } from '@testing-library/react-native';

import './filterLibraryWarnings';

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

// The preset's mock records every call, and React makes several for each component that it renders.
performance.now = Date.now;

// The first render in a file loads React Native's lazy modules, which exceeds the default 1 s.
configure({ asyncUtilTimeout: 10_000 });
