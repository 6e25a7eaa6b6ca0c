import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { StripTabBar } from '@/components/kit/tab-bars';
import type { DetailTabRoutes } from '@/constants/routes';
import { t } from '@/lib/text';

import { DeliveryTab } from '../detail/delivery-tab';
import { HistoryTab } from '../detail/history-tab';
import { InvoicesTab } from '../detail/invoices-tab';
import { NotesTab } from '../detail/notes-tab';
import { lazyScreens } from './lazy-screens';
import { scene } from './scene';

const Tabs = createBottomTabNavigator<DetailTabRoutes>();

export function DetailTabs({ id }: { id: string }): ReactNode {
  return (
    <Tabs.Navigator
      // Back leaves the schedule, whichever tab is open.
      backBehavior="none"
      tabBar={(props) => <StripTabBar {...props} />}
      screenLayout={scene}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarPosition: 'top',
        title: t(`detailTabs.${route.name}`),
      })}
    >
      <Tabs.Screen name="Delivery" component={DeliveryTab} initialParams={{ id }} />
      <Tabs.Screen name="Invoices" component={InvoicesTab} initialParams={{ id }} />
      <Tabs.Screen name="Attachments" getComponent={lazyScreens.Attachments} initialParams={{ id }} />
      <Tabs.Screen name="Notes" component={NotesTab} initialParams={{ id }} />
      <Tabs.Screen name="History" component={HistoryTab} initialParams={{ id }} />
    </Tabs.Navigator>
  );
}
