import { browserAlerts } from './browser-alerts';
import { LocalPushGateway } from './local-push-gateway';
import type { DevicePush } from './push-gateway';

export const devicePush: DevicePush = { gateway: new LocalPushGateway(), alerts: browserAlerts, platform: null };
