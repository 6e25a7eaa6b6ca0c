import type { Schedule } from '@dock-scheduling/domain';

import { engine } from '@/lib/sync/app-engine';

const feed = (schedules: readonly Schedule[]): void => engine.workspace.cache.put(schedules);

/** Hands the cache schedules that another request returned. Older snapshots are ignored. */
export function useScheduleFeed(): (schedules: readonly Schedule[]) => void {
  return feed;
}
