import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { createTestSqlite } from '../fakes/sqlite';

const mockPermission = { status: 'undetermined', granted: false, canAskAgain: true };

// The adapters are the real ones. These mocks supply the parts of a release build that jest-expo lacks.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  getCalendarPermissionsAsync: async () => mockPermission,
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../../app.json').expo },
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => mockPermission,
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => mockPermission,
}));
jest.mock('expo-sqlite', () => jest.requireActual('../fakes/expo-sqlite'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// require.context exists only in Metro.
jest.mock('@/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));

test('the production entry opens Home on a fresh install', async () => {
  // sql.js loads in real time, so it must be ready before a fake timeout starts.
  await createTestSqlite();
  jest.useFakeTimers();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Book your first gig' })).toBeOnTheScreen();
});
