import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';

import { resetNotificationCenter } from './mockNotifications';
import { resetImagePicker } from './mockPhotoPicker';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock(
  'expo-notifications',
  () => jest.requireActual('./mockNotifications').expoNotificationsMock,
);
jest.mock('expo-image-picker', () => jest.requireActual('./mockPhotoPicker').imagePickerMock);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('./mockPhotoPicker').imageManipulatorMock,
);
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(async () => {
  // Not in `afterEach`: unmounting would pass a fake handle to Node's `clearImmediate` and stall it.
  jest.useRealTimers();
  jest.clearAllMocks();
  resetNotificationCenter();
  resetImagePicker();
  await AsyncStorage.clear();
  for (const entry of Paths.document.list()) entry.delete();
});
