import { notificationSchema } from '@dock-scheduling/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../text';
import type { PushGateway, PushHandler, SystemAlerts } from './push-gateway';

const CHANNEL = 'appointments';

function deliver({ request }: Notifications.Notification, handler: PushHandler): void {
  const notification = notificationSchema.safeParse(request.content.data).data;
  if (notification) handler(notification);
}

/** Android asks for permission only once the app has a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('alerts.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

Notifications.setNotificationHandler({
  // A remote message stays silent here. The app raises its own alert for it, if the user's toggles allow.
  async handleNotification({ request: { trigger } }) {
    const shown = !(trigger && 'type' in trigger && trigger.type === 'push');
    return { shouldShowBanner: shown, shouldShowList: shown, shouldPlaySound: shown, shouldSetBadge: false };
  },
});

export const expoAlerts: SystemAlerts = {
  async permission() {
    const { granted, status } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return status === 'undetermined' ? 'undetermined' : 'denied';
  },
  async askPermission() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },
  async show({ title, body, notification }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: { title, body, data: notification },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
  onTap(handler) {
    const listener = Notifications.addNotificationResponseReceivedListener((tap) => deliver(tap.notification, handler));
    return () => listener.remove();
  },
};

export const expoPushGateway: PushGateway = {
  async register() {
    if ((await expoAlerts.permission()) === 'undetermined') await expoAlerts.askPermission();
    if ((await expoAlerts.permission()) !== 'granted') return null;
    try {
      const { data } = await Notifications.getDevicePushTokenAsync();
      return String(data);
    } catch {
      // Expo Go, and an Android build with no push service, have no token. Alerts work without one.
      return null;
    }
  },
  unregister: () => Notifications.unregisterForNotificationsAsync(),
  onMessage(handler) {
    const listener = Notifications.addNotificationReceivedListener((message) => deliver(message, handler));
    return () => listener.remove();
  },
};
