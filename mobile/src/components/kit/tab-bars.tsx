import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONTENT_WIDTH, FLOATING_SHADOW, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useTabBarOffset } from '@/hooks/use-bottom-space';
import { usePalette } from '@/providers/theme';

import { Text } from './text';

/** What the five tabs of Schedule Detail need at their full size. */
const STRIP_WIDTH = 380;

interface Tab {
  key: string;
  title: string;
  focused: boolean;
  icon: ReactNode;
  select: () => void;
}

function tabsOf({ state, descriptors, navigation }: BottomTabBarProps): Tab[] {
  return state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options;
    const focused = index === state.index;
    return {
      key: route.key,
      title: options?.title ?? route.name,
      focused,
      icon: options?.tabBarIcon?.({ focused, color: '', size: 22 }),
      select: () => {
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
      },
    };
  });
}

/** The main tabs: a pill that floats over the content. */
export function FloatingTabBar(props: BottomTabBarProps): ReactNode {
  const bottom = useTabBarOffset();
  const { page } = usePalette();
  return (
    <>
      {/* Fades the content out under the bar, so that no stray line of text shows below it. */}
      <LinearGradient
        colors={[`${page}00`, page]}
        locations={[0, 0.7]}
        style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <View
        role="tablist"
        style={[FLOATING_SHADOW, { bottom, height: TAB_BAR_HEIGHT }]}
        className="absolute w-[88%] max-w-[420px] flex-row self-center rounded-[32px] border border-line bg-raised px-2"
      >
        {tabsOf(props).map(({ key, title, focused, icon, select }) => (
          <Pressable
            key={key}
            role="tab"
            aria-selected={focused}
            aria-label={title}
            onPress={select}
            className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
          >
            <View
              className={`h-8 w-14 items-center justify-center rounded-full ${focused ? 'bg-accent' : 'bg-transparent'}`}
            >
              {icon}
            </View>
            <Text variant="tiny" color={focused ? 'ink' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {title}
            </Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}

/** Tabs inside a screen: underlined words, which scroll sideways when they do not fit. */
export function StripTabBar(props: BottomTabBarProps): ReactNode {
  // On the narrowest phones the last tab would lie wholly out of sight, with no hint that it is there.
  const tight = useWindowDimensions().width < STRIP_WIDTH;
  return (
    <View className="items-center border-b border-line">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ width: '100%', maxWidth: CONTENT_WIDTH }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View role="tablist" className={`grow flex-row ${tight ? 'px-2' : 'px-3'}`}>
          {tabsOf(props).map(({ key, title, focused, select }) => (
            <Pressable
              key={key}
              role="tab"
              aria-selected={focused}
              onPress={select}
              className={`min-h-12 min-w-12 grow items-center justify-center active:opacity-60 ${tight ? 'px-1' : 'px-[7px]'}`}
            >
              <Text variant={tight ? 'tiny' : 'label'} color={focused ? 'ink' : 'muted'}>
                {title}
              </Text>
              {focused && <View className="absolute inset-x-1.5 bottom-0 h-[3px] rounded-t-full bg-ink" />}
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'none' },
});
