import type { NotificationHandler, NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

import { Permission } from './permission';

type Listener = (event: object) => void;

const received = new Set<Listener>();
const tapped = new Set<Listener>();
const channels = new Set<string>();
let handler: NotificationHandler | undefined;
let lastTap: object | null = null;

export const notifications = {
  permission: new Permission(),
  token: null as string | null,
  /** The alerts that the user can see. */
  tray: [] as NotificationRequestInput[],
  reset() {
    notifications.permission.reset('blocked');
    notifications.token = 'device-token-1';
    notifications.tray = [];
    channels.clear();
    lastTap = null;
  },
  /** A tap is reported once, to whoever listens at the time, and kept as the last response. */
  tap(request: NotificationRequestInput) {
    const response = (lastTap = {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: { request },
    });
    tapped.forEach((listener) => listener(response));
  },
};

async function getPermissionsAsync() {
  const reply = await notifications.permission.get();
  // Android 13 starts with notifications off, which NotificationPermissionsModule.kt reports as denied.
  return Platform.OS === 'android' && !reply.granted ? { ...reply, status: 'denied' } : reply;
}

const listenIn = (listeners: Set<Listener>) => (listener: Listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const notificationsModule = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: (given: NotificationHandler) => void (handler = given),
  setNotificationChannelAsync: async (id: string) => void channels.add(id),
  getPermissionsAsync,
  requestPermissionsAsync: () => notifications.permission.request().then(getPermissionsAsync),
  async getDevicePushTokenAsync() {
    if (notifications.token === null) throw new Error('Unable to get Firebase Messaging instance');
    return { type: Platform.OS, data: notifications.token };
  },
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  dismissAllNotificationsAsync: async () => void (notifications.tray = []),
  // A phone reports the app's own alert back to it, and shows it only if the handler says so.
  async scheduleNotificationAsync({ trigger, ...input }: NotificationRequestInput) {
    const onAndroid = Platform.OS === 'android';
    if (onAndroid && !channels.has(trigger?.channelId)) throw new Error('No such channel');
    const request = { ...input, trigger: onAndroid ? { type: 'channel', ...trigger } : null };
    received.forEach((listener) => listener({ request }));
    if ((await handler?.handleNotification({ request }))?.shouldShowBanner) notifications.tray.push(request);
  },
  addNotificationReceivedListener: listenIn(received),
  addNotificationResponseReceivedListener: listenIn(tapped),
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => void (lastTap = null),
};
