import { dayAt } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';

import { IconButton } from '@/components/kit/icon-button';
import { Text } from '@/components/kit/text';
import { useTick } from '@/hooks/sync/use-tick';
import { useHomeTimezone } from '@/hooks/use-timezone';
import { formatDay, joinFacts } from '@/lib/format';
import { t } from '@/lib/text';
import { usePalette } from '@/providers/theme';

interface DaySummaryProps {
  total: number;
  refreshing: boolean;
  onRefresh: () => void;
}

export function DaySummary({ total, refreshing, onRefresh }: DaySummaryProps): ReactNode {
  const palette = usePalette();
  const timezone = useHomeTimezone();
  const today = useTick((now) => dayAt(now, timezone));
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" variant="headline">
          {t('panel.today')}
        </Text>
        <Text variant="small" color="muted">
          {joinFacts(formatDay(today, 'weekday'), total > 0 && t('panel.deliveries', { count: total }))}
        </Text>
      </View>
      {/* A browser has no pull to refresh. */}
      {Platform.OS === 'web' &&
        (refreshing ? (
          <ActivityIndicator aria-label={t('common.loading')} color={palette.muted} className="h-12 w-12" />
        ) : (
          <IconButton bare icon="refresh" label={t('common.refresh')} onPress={onRefresh} />
        ))}
    </View>
  );
}
