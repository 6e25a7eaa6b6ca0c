import { dayAt } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/kit/icon';
import { Text } from '@/components/kit/text';
import { formatDayAndTime, formatTime, joinFacts } from '@/lib/format';
import type { HistoryLine } from '@/lib/history-lines';
import { t } from '@/lib/text';

function syncNote({ at, syncedAt, pending }: HistoryLine, timezone: string): string | null {
  if (pending) return t('panel.pending');
  if (!syncedAt) return null;
  const format = dayAt(at, timezone) === dayAt(syncedAt, timezone) ? formatTime : formatDayAndTime;
  return t('history.syncedAt', { time: format(syncedAt, timezone) });
}

export function Timeline({ lines, timezone }: { lines: readonly HistoryLine[]; timezone: string }): ReactNode {
  return (
    <View>
      {lines.map((line, index) => {
        const isLast = index === lines.length - 1;
        const note = syncNote(line, timezone);
        return (
          <View key={line.key} accessible testID="history-line" className="flex-row gap-3">
            <View className="items-center">
              <IconTile round size={36} {...line.look} />
              {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-line" />}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-5'}`}>
              <Text variant="value">{line.what}</Text>
              {line.detail !== undefined && <Text variant="small">{line.detail}</Text>}
              <Text variant="small" color="muted">
                {joinFacts(formatDayAndTime(line.at, timezone), line.who)}
              </Text>
              {note !== null && (
                <Text variant="small" color={line.pending ? 'blue' : 'muted'}>
                  {note}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
