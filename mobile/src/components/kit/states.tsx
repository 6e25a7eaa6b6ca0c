import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import type { IconName } from '@/constants/icons';
import { SHORT_WINDOW } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { t } from '@/lib/text';

import { Button } from './button';
import { IconTile } from './icon';
import { Text } from './text';

export function Skeleton({ cards = 3 }: { cards?: number }): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[{ gap: 12 }, pulse]}>
      {Array.from({ length: cards }, (_, index) => (
        <View key={index} className="gap-4 rounded-2xl bg-card p-4">
          <View className="flex-row items-center gap-3">
            <View className="h-11 w-11 rounded-xl bg-line" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-2/5 rounded-full bg-line" />
              <View className="h-3 w-3/5 rounded-full bg-line" />
            </View>
          </View>
          <View className="h-3 w-4/5 rounded-full bg-line" />
        </View>
      ))}
    </Animated.View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  /** What to do next, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'grey', title, hint, children }: EmptyStateProps): ReactNode {
  const roomy = useWindowDimensions().height >= SHORT_WINDOW;
  return (
    <View className={`items-center px-4 ${roomy ? 'gap-4 py-12' : 'gap-3 py-4'}`}>
      <IconTile round icon={icon} tone={tone} size={64} />
      <View className="max-w-80 gap-1">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="small" color="muted" align="center">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

function RetryButton({ onRetry }: { onRetry: () => void }): ReactNode {
  return <Button compact variant="secondary" icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />;
}

export function FailedState({ message, onRetry }: { message?: string; onRetry: () => void }): ReactNode {
  return (
    <EmptyState icon="alert" tone="red" title={t('common.failedTitle')} hint={message ?? t('common.failedHint')}>
      <RetryButton onRetry={onRetry} />
    </EmptyState>
  );
}

export function OfflineState({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <EmptyState icon="offline" tone="amber" title={t('common.offlineTitle')} hint={t('common.offlineHint')}>
      <RetryButton onRetry={onRetry} />
    </EmptyState>
  );
}
