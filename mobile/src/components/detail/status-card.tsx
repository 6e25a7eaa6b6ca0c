import { acceptsBay, may } from '@dock-scheduling/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/button';
import { Card } from '@/components/kit/card';
import { StatusPill } from '@/components/kit/pill';
import { Text } from '@/components/kit/text';
import { TimerChip } from '@/components/schedule/timer-chip';
import { useRecorder } from '@/hooks/schedules/use-recorder';
import { useUser } from '@/hooks/session/use-user';
import { useTimezone } from '@/hooks/use-timezone';
import type { ScheduleRow, Sighting } from '@/lib/sync/types';
import { t } from '@/lib/text';

import { AssignBaySheet } from './assign-bay-sheet';
import { ProgressLine } from './progress-line';

/** Where the truck stands: its status, wait, steps and bay. */
export function StatusCard({ row: { schedule, bayCode } }: { row: ScheduleRow }): ReactNode {
  const timezone = useTimezone(schedule.locationId);
  const { role } = useUser();
  const { look } = useRecorder();
  const [seen, setSeen] = useState<Sighting>();
  const isUnderway = acceptsBay(schedule.status) || schedule.status === 'received';

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusPill testID="detail-status" status={schedule.status} />
        {isUnderway && <TimerChip schedule={schedule} />}
      </View>
      <ProgressLine schedule={schedule} timezone={timezone} />
      {isUnderway && (
        <View className="gap-3 border-t border-line pt-3.5">
          <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-4">
            <Text variant="small" color="muted">
              {t('bays.title')}
            </Text>
            <Text
              testID="detail-bay"
              variant={bayCode === null ? 'body' : 'heading'}
              color={bayCode === null ? 'muted' : 'ink'}
            >
              {bayCode ?? t('bays.unassigned')}
            </Text>
          </View>
          {may(role, 'receive') && acceptsBay(schedule.status) && (
            <Button
              compact
              variant="secondary"
              icon="dock"
              label={t('bays.assign')}
              onPress={() => setSeen(look(schedule.id))}
            />
          )}
        </View>
      )}
      {seen && <AssignBaySheet seen={seen} onClose={() => setSeen(undefined)} />}
    </Card>
  );
}
