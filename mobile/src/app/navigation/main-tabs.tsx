import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { Icon } from '@/components/kit/icon';
import { FloatingTabBar } from '@/components/kit/tab-bars';
import type { IconName } from '@/constants/icons';
import type { MainTabRoutes } from '@/constants/routes';
import { UnderTabBar } from '@/hooks/use-bottom-space';
import { t } from '@/lib/text';

import { PanelScreen } from '../screens/panel-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { lazyScreens } from './lazy-screens';
import { scene } from './scene';

const Tabs = createBottomTabNavigator<MainTabRoutes>();

function withIcon(name: IconName): BottomTabNavigationOptions {
  return { tabBarIcon: ({ focused }) => <Icon name={name} color={focused ? 'on-accent' : 'muted'} /> };
}

export function MainTabs(): ReactNode {
  return (
    <UnderTabBar value>
      <Tabs.Navigator
        tabBar={(props) => <FloatingTabBar {...props} />}
        screenLayout={scene}
        screenOptions={({ route }) => ({ headerShown: false, title: t(`tabs.${route.name}`) })}
      >
        <Tabs.Screen name="Panel" component={PanelScreen} options={withIcon('panel')} />
        <Tabs.Screen name="Search" getComponent={lazyScreens.Search} options={withIcon('search')} />
        <Tabs.Screen name="Indicators" getComponent={lazyScreens.Indicators} options={withIcon('indicators')} />
        <Tabs.Screen name="Settings" component={SettingsScreen} options={withIcon('settings')} />
      </Tabs.Navigator>
    </UnderTabBar>
  );
}
