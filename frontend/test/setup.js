import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import fc from 'fast-check';
import { queryClient } from '@/shared/lib/queryClient';
import { databases } from './sqlite';

jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock')
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
// On Android it asks for its native module at import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-simple-toast', () => ({
  __esModule: true,
  default: { show: jest.fn() },
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { measurementSystem: 'metric', decimalSeparator: '.' },
  ]),
  getCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) =>
    require('node:crypto').subtle.digest(algorithm, bytes),
}));

fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 2027) });

notifyManager.setNotifyFunction((notify) => act(notify));

// Timers that collect unused queries would keep Jest from ending.
afterAll(() => queryClient.clear());

beforeEach(() => {
  queryClient.clear();
  for (const database of databases.values()) {
    const tables = database
      .prepare("SELECT name FROM sqlite_master WHERE type = 'table'")
      .all();
    tables.forEach(({ name }) => database.exec(`DELETE FROM ${name}`));
  }
});
