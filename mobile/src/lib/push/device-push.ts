import { Platform } from 'react-native';

import { expoAlerts, expoPushGateway } from './expo-push';
import type { DevicePush } from './push-gateway';

export const devicePush: DevicePush = {
  gateway: expoPushGateway,
  alerts: expoAlerts,
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
};
