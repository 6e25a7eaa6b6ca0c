import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, TAB_BAR_HEIGHT } from '@/constants/layout';

/** True inside the main tabs, whose bar floats over the content. */
export const UnderTabBar = createContext(false);

/** The gap between the floating tab bar and the bottom edge. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 16) + 8;
}

/** The padding that lets scrolling content end clear of the home bar and the floating tab bar. */
export function useBottomSpace(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  return GUTTER + (use(UnderTabBar) ? tabBarOffset + TAB_BAR_HEIGHT : bottom);
}
