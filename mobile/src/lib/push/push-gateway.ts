import type { DevicePlatform, InboxNotification } from '@dock-scheduling/domain';

export type PushHandler = (notification: InboxNotification) => void;

export interface PushGateway {
  /** Gives this device's token, or null when notifications are denied or the device cannot have one. */
  register(userId: string, platform: DevicePlatform): Promise<string | null>;
  unregister(token: string): Promise<void>;
  /** Returns a function that stops listening. */
  onMessage(handler: PushHandler): () => void;
}

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface Alert {
  title: string;
  body: string;
  notification: InboxNotification;
}

/** The system's own notifications, raised by the app while it runs. */
export interface SystemAlerts {
  permission(): Promise<AlertPermission>;
  askPermission(): Promise<void>;
  show(alert: Alert): Promise<void>;
  /** Takes back what is still shown, so that the next user of a shared phone does not see it. */
  clear(): Promise<void>;
  /** Returns a function that stops listening. */
  onTap(handler: PushHandler): () => void;
}

export interface DevicePush {
  gateway: PushGateway;
  alerts: SystemAlerts;
  /** Null in a browser, which has no device token. */
  platform: DevicePlatform | null;
}
