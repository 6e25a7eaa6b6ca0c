import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { StackRoutes } from '@/constants/routes';
import { useDeviceToken } from '@/hooks/notifications/use-device-token';
import { useIncomingNotifications } from '@/hooks/notifications/use-incoming-notifications';
import { usePhotoCacheCleanup } from '@/hooks/photos/use-photo-cache-cleanup';
import { useNoticeToasts } from '@/hooks/use-notice-toasts';

import { BaysScreen } from '../screens/bays-screen';
import { InboxScreen } from '../screens/inbox-screen';
import { InvoiceScreen } from '../screens/invoice-screen';
import { OrderScreen } from '../screens/order-screen';
import { QueueScreen } from '../screens/queue-screen';
import { ScheduleScreen } from '../screens/schedule-screen';
import { lazyScreens } from './lazy-screens';
import { MainTabs } from './main-tabs';
import { scene } from './scene';

const Stack = createNativeStackNavigator<StackRoutes>();

const OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // On the web a card takes the screen behind it out of the layout. A list there would measure its rows as zero,
  // and mount more and more of them until React gives up.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

function recordId({ params }: { params: { id: string } }): string {
  return params.id;
}

export function SignedInStack(): ReactNode {
  useNoticeToasts();
  useDeviceToken();
  useIncomingNotifications();
  usePhotoCacheCleanup();
  return (
    <Stack.Navigator screenOptions={OPTIONS} screenLayout={scene}>
      <Stack.Screen name="Main" component={MainTabs} />
      <Stack.Screen name="Schedule" component={ScheduleScreen} getId={recordId} />
      <Stack.Screen name="Queue" component={QueueScreen} />
      <Stack.Screen name="Scanner" getComponent={lazyScreens.Scanner} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="Order" component={OrderScreen} getId={recordId} />
      <Stack.Screen name="Invoice" component={InvoiceScreen} getId={recordId} />
      <Stack.Screen name="Camera" getComponent={lazyScreens.Camera} />
      <Stack.Screen name="Photo" getComponent={lazyScreens.Photo} />
      <Stack.Screen name="Bays" component={BaysScreen} />
    </Stack.Navigator>
  );
}
