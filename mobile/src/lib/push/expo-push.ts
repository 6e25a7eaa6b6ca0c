import { notificationSchema } from '@dock-scheduling/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceStorage } from '../storage/device-storage';
import { ignore } from '../sync/serial';
import { t } from '../text';
import type { PushGateway, PushHandler, SystemAlerts } from './push-gateway';

const CHANNEL = 'appointments';
const ASKED_KEY = 'alerts-asked';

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
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // From Android 13, the status is "denied" even before the user has been asked.
    return !granted && canAskAgain ? 'undetermined' : 'denied';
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
    function open({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      deliver(notification, handler);
    }
    const listener = Notifications.addNotificationResponseReceivedListener(open);
    // The tap that started the app was reported before anything listened.
    const missed = Notifications.getLastNotificationResponse();
    if (missed) open(missed);
    return () => listener.remove();
  },
};

/** After a refusal Android would show its dialog again at once, since closing it is a return to the app. */
async function askOnce(): Promise<void> {
  const [asked] = await deviceStorage.read([ASKED_KEY]);
  if (asked?.[1]) return;
  await deviceStorage.write(ASKED_KEY, 'true').catch(ignore);
  await expoAlerts.askPermission();
}

export const expoPushGateway: PushGateway = {
  async register() {
    if ((await expoAlerts.permission()) === 'undetermined') await askOnce();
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
