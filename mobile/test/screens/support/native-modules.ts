/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */

const mockDefault = (value: unknown) => ({ __esModule: true, default: value });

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
    const { listeners } = require('./device/signal').signal;
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
}));

jest.mock('expo-notifications', () => require('./device/notifications').notificationsModule);

// These replace only the native side, so each library's own JavaScript runs. expo-file-system ships such a mock.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => mockDefault(require('./device/networking').networking));
jest.mock('expo-camera/build/ExpoCamera', () => mockDefault(require('./device/camera').NativeCameraView));
jest.mock('expo-camera/build/ExpoCameraManager', () => mockDefault(require('./device/camera').cameraManager));
jest.mock('expo-image-picker/src/ExponentImagePicker', () => mockDefault(require('./device/gallery').imagePicker));
jest.mock('expo-haptics/src/ExpoHaptics', () => mockDefault(require('./device/haptics').haptics));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockDefault(require('./device/date-dialogs').dateDialogs.date),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockDefault(require('./device/date-dialogs').dateDialogs.time),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

// Nothing is laid out here, and Legend List takes no taps until each of its rows has a size.
require('@react-native/jest-preset/jest/MockNativeMethods').default.measure.mockImplementation(
  (report: (...frame: number[]) => void) => report(0, 0, 390, 100, 0, 0),
);

Object.assign(globalThis, {
  WebSocket: require('ws'),
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: require('react-native/Libraries/Network/FormData').default,
});
