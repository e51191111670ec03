import { cleanup, configure } from '@testing-library/react-native/pure';
import { Dimensions } from 'react-native';

configure({ asyncUtilTimeout: 20_000 });

// Ahead of the library's own clean-up, which first lets timers run and update the screen outside any test.
afterEach(cleanup);

// The presets' own window is a tablet's, with text at twice the size.
const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phone, screen: phone });

// What only a phone has.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'branchline://',
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-video', () => jest.requireActual('./fake-video'));
jest.mock('@shopify/flash-list', () => jest.requireActual('./fake-list'));

// The server, which the browser tests use for real.
jest.mock('@/api-client/sources', () => jest.requireActual('./fake-server'));
jest.mock('@/api-client/commands', () => ({
  ...jest.requireActual('@/api-client/commands'),
  callCommand: jest.requireActual('./fake-server').callCommand,
}));
