import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackRoutes } from '@/constants/routes';
import { useNoticeToasts } from '@/hooks/use-notice-toasts';

import { QueueScreen } from '../screens/queue-screen';
import { ScheduleScreen } from '../screens/schedule-screen';
import { MainTabs } from './main-tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function SignedInStack(): ReactNode {
  useNoticeToasts();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={MainTabs} />
      <Stack.Screen name="Schedule" component={ScheduleScreen} getId={({ params }) => params.id} />
      <Stack.Screen name="Queue" component={QueueScreen} />
    </Stack.Navigator>
  );
}
