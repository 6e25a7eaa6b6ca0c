import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, FLOATING_SHADOW } from '@/constants/layout';
import type { Look } from '@/constants/status-looks';
import { usePalette } from '@/providers/theme';
import { useToasts, type Toast, type ToastKind } from '@/stores/toasts';

import { IconTile } from './icon';
import { Text } from './text';

const LOOKS: Record<ToastKind, Look> = {
  success: { icon: 'check', tone: 'green' },
  error: { icon: 'alert', tone: 'red' },
  info: { icon: 'info', tone: 'grey' },
};

function ToastCard({ kind, message, detail }: Toast): ReactNode {
  const palette = usePalette();
  const { icon, tone } = LOOKS[kind];
  const offset = useSharedValue(-120);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    offset.set(withTiming(0, { duration: 220 }));
    AccessibilityInfo.announceForAccessibility(message);
  }, [offset, message]);
  return (
    <Animated.View style={slide}>
      <View
        role="alert"
        testID="toast"
        className="flex-row items-center gap-3 rounded-2xl p-3"
        style={[FLOATING_SHADOW, { backgroundColor: palette[tone] }]}
      >
        <IconTile round icon={icon} tone={tone} size={32} />
        <View className="flex-1">
          <Text variant="label" color="card">
            {message}
          </Text>
          {detail !== undefined && (
            <Text variant="small" color="card">
              {detail}
            </Text>
          )}
        </View>
      </View>
    </Animated.View>
  );
}

/** Taps pass through a toast, so it never holds up the header beneath it. */
export function ToastHost(): ReactNode {
  const toast = useToasts((state) => state.current);
  const { top } = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute inset-x-0" style={{ top: top + 4 }}>
      <View style={COLUMN}>
        <ToastCard key={toast.id} {...toast} />
      </View>
    </View>
  );
}
