import { createElement } from 'react';
import { View } from 'react-native';

type Permission = 'granted' | 'denied' | 'undetermined';
type Listener = (event: object) => void;

const fresh = () => ({
  camera: 'granted' as Permission,
  notifications: 'denied' as Permission,
  /** What the user answers when asked to allow notifications. */
  answer: 'granted' as Permission,
  token: 'device-token-1' as string | null,
});

/** The phone's permissions and push token, as the mocked modules see them. */
export const device = {
  ...fresh(),
  received: new Set<Listener>(),
  tapped: new Set<Listener>(),
  reset: () => void Object.assign(device, fresh()),
};

const reply = (status: Permission) => ({ status, granted: status === 'granted' });

const listenIn = (listeners: Set<Listener>) => (listener: Listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const notificationsModule = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => reply(device.notifications),
  requestPermissionsAsync: jest.fn(async () => reply((device.notifications = device.answer))),
  async getDevicePushTokenAsync() {
    if (device.token === null) throw new Error('No push service');
    return { data: device.token };
  },
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  // A phone reports the app's own alert back to it.
  scheduleNotificationAsync: jest.fn(async (request: { content: { title: string; body: string } }) =>
    device.received.forEach((listener) => listener({ request })),
  ),
  addNotificationReceivedListener: listenIn(device.received),
  addNotificationResponseReceivedListener: listenIn(device.tapped),
};

export const cameraModule = {
  Camera: {
    getCameraPermissionsAsync: async () => reply(device.camera),
    requestCameraPermissionsAsync: async () => reply(device.camera),
  },
  CameraView: (props: object) => createElement(View, props),
};
