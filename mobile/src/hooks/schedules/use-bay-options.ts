import { useMemo } from 'react';

import type { BayOption } from '@/lib/sync/types';
import { useBoardStore } from '@/stores/board-store';

/** Every bay of the schedule's location, with who is in it once the pending changes are counted. */
export function useBayOptions(scheduleId: string): readonly BayOption[] {
  const projection = useBoardStore((board) => board.projection);
  return useMemo(() => projection.bayOptions(scheduleId), [projection, scheduleId]);
}
