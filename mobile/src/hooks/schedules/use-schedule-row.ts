import type { ScheduleRow } from '@/lib/sync/types';
import { useBoardStore } from '@/stores/board-store';

export function useScheduleRow(id: string): ScheduleRow | undefined {
  return useBoardStore(({ rows }) => rows.get(id));
}
