import type { InboxNotification } from '@dock-scheduling/domain';

import { Signal } from '../sync/signal';
import type { SystemAlerts } from './push-gateway';

const taps = new Signal<InboxNotification>();
const shown = new Set<Notification>();

export const browserAlerts: SystemAlerts = {
  async permission() {
    // Safari on an iPhone has no notifications in a tab.
    if (typeof Notification === 'undefined') return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },
  async askPermission() {
    await Notification.requestPermission();
  },
  async show({ title, body, notification }) {
    const alert = new Notification(title, { body, tag: notification.id });
    shown.add(alert);
    alert.onclose = () => shown.delete(alert);
    alert.onclick = () => {
      window.focus();
      taps.emit(notification);
    };
  },
  async clear() {
    shown.forEach((alert) => alert.close());
  },
  onTap: (handler) => taps.listen(handler),
};
