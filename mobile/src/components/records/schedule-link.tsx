import type { Schedule } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';

import { ScheduleCard } from '@/components/schedule/schedule-card';
import { useLocations } from '@/hooks/locations/use-locations';
import { useScheduleRow } from '@/hooks/schedules/use-schedule-row';
import { useScheduleFeed } from '@/hooks/sync/use-schedule-feed';
import { useOpenSchedule } from '@/hooks/use-open-schedule';

/** A schedule from a search or a record. The phone's own copy is shown unless it is older, so it stays live. */
export function ScheduleLink({ schedule }: { schedule: Schedule }): ReactNode {
  const row = useScheduleRow(schedule.id);
  const { selectedId } = useLocations();
  const feed = useScheduleFeed();
  const openSchedule = useOpenSchedule();

  function open(id: string): void {
    feed([schedule]);
    openSchedule(id);
  }

  return (
    <ScheduleCard
      {...(row && row.schedule.updatedAt >= schedule.updatedAt ? row : { schedule })}
      bayCode={undefined}
      context="record"
      showLocation={selectedId !== schedule.locationId}
      onOpen={open}
    />
  );
}
