import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// renderRouter substitutes Reanimated's mock, which lacks functions that the app's libraries call.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
