import type { DevicePlatform, InboxNotification } from '@dock-scheduling/domain';

import { Signal } from '../sync/signal';
import type { PushGateway, PushHandler } from './push-gateway';

export type Registration =
  | { action: 'register'; token: string; userId: string; platform: DevicePlatform }
  | { action: 'unregister'; token: string };

/** Reaches no service: it logs registrations, and delivers what `emit` is given. */
export class LocalPushGateway implements PushGateway {
  readonly log: Registration[] = [];
  private readonly messages = new Signal<InboxNotification>();

  async register(userId: string, platform: DevicePlatform): Promise<string> {
    const token = `local-${platform}-${userId}`;
    this.log.push({ action: 'register', token, userId, platform });
    return token;
  }

  async unregister(token: string): Promise<void> {
    this.log.push({ action: 'unregister', token });
  }

  onMessage(handler: PushHandler): () => void {
    return this.messages.listen(handler);
  }

  emit(notification: InboxNotification): void {
    this.messages.emit(notification);
  }
}
