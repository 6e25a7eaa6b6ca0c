import type { ReactNode } from 'react';

import { OutdatedBanner } from '@/components/lists/query-states';
import type { ScheduleDetailView } from '@/hooks/schedules/use-schedule-detail';

/** Stands above a tab's saved copy, so that an old "No notes yet" is not taken for a current one. */
export function OutdatedDetailBanner({
  view: { detail, readFailed, refresh },
}: {
  view: ScheduleDetailView;
}): ReactNode {
  return detail && <OutdatedBanner query={{ isRefetchError: readFailed, refetch: refresh }} />;
}
