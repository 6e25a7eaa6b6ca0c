/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => ({
  __esModule: true,
  ...require('react-native-safe-area-context/jest/mock').default,
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});

jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener: () => void) => {
    const { listeners } = require('./signal').signal;
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
}));

jest.mock('@/lib/http/axios-transport', () => {
  const { axiosTransport } = jest.requireActual('@/lib/http/axios-transport');
  const { signal } = require('./signal');
  return {
    axiosTransport: (request: unknown) =>
      signal.online ? axiosTransport(request) : Promise.reject(new Error('Network Error')),
  };
});

jest.mock('expo-notifications', () => require('./device').notificationsModule);
jest.mock('expo-camera', () => require('./device').cameraModule);

// Nothing is laid out here, and Legend List takes no taps until each of its rows has a size.
require('@react-native/jest-preset/jest/MockNativeMethods').default.measure.mockImplementation(
  (report: (...frame: number[]) => void) => report(0, 0, 390, 100, 0, 0),
);

Object.assign(globalThis, { WebSocket: require('ws') });

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
