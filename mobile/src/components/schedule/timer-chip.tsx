import { readTimer, type Schedule } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/kit/pill';
import { useLocation } from '@/hooks/locations/use-location';
import { useTick } from '@/hooks/sync/use-tick';
import { formatSpan } from '@/lib/format';
import { t } from '@/lib/text';

export function TimerChip({ schedule }: { schedule: Schedule }): ReactNode {
  const toleranceMin = useLocation(schedule.locationId)?.waitToleranceMin;
  const reading = useTick((now) => (toleranceMin === undefined ? null : readTimer(schedule, toleranceMin, now)));
  if (!reading) return null;
  if (reading.reads === 'status')
    return <Pill testID="timer-chip" label={t(`status.${reading.status}`).toLowerCase()} />;

  const { reads, minutes, tone } = reading;
  const span = formatSpan(minutes);
  return (
    <View role="img" aria-label={t(`timer.spoken.${reads}`, { span })}>
      <Pill
        testID="timer-chip"
        tone={tone}
        icon={tone === 'red' ? 'alert' : undefined}
        label={t(`timer.${reads}`, { span })}
      />
    </View>
  );
}
