import type { ScheduleDetail } from '@dock-scheduling/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ApiError, isNoAnswer } from '@/lib/http/api-error';
import { engine } from '@/lib/sync/app-engine';
import type { PendingChange, ScheduleRow } from '@/lib/sync/types';
import { detailQueryKey } from '@/lib/sync/workspace';
import { useBoardStore } from '@/stores/board-store';
import { useConnectionStore } from '@/stores/connection-store';
import { useQueueStore } from '@/stores/queue-store';

import { useScheduleRow } from './use-schedule-row';

export interface ScheduleDetailView {
  /** Status, times and bay, with the pending changes. Steps can be recorded whenever this is there. */
  row: ScheduleRow | undefined;
  /** The server's last copy. */
  detail: ScheduleDetail | undefined;
  state: 'loading' | 'ready' | 'offline' | 'failed' | 'notFound';
  /** The server answered the last read with an error, and no other is under way. */
  readFailed: boolean;
  /** The user's own changes that `detail` does not have yet, oldest first. */
  pending: readonly PendingChange[];
  refresh: () => Promise<void>;
}

function stateWithoutDetail(error: Error | null, isFetching: boolean, offline: boolean): ScheduleDetailView['state'] {
  if (error instanceof ApiError && error.code === 'not_found') return 'notFound';
  if (offline || isNoAnswer(error)) return 'offline';
  return isFetching ? 'loading' : 'failed';
}

function isIn(detail: ScheduleDetail | undefined, key: string): boolean {
  return detail !== undefined && [...detail.history, ...detail.notes].some(({ changeKey }) => changeKey === key);
}

export function useScheduleDetail(id: string): ScheduleDetailView {
  const row = useScheduleRow(id);
  const detail = useBoardStore(({ details }) => details.get(id));
  const offline = useConnectionStore((connection) => connection.offline);
  const pending = useQueueStore(
    useShallow(({ waiting, setAside }) =>
      [...waiting, ...setAside]
        .filter(({ scheduleId, key }) => scheduleId === id && !isIn(detail, key))
        .sort((a, b) => Date.parse(a.tappedAt) - Date.parse(b.tappedAt)),
    ),
  );
  const { error, isFetching, refetch } = useQuery({
    queryKey: detailQueryKey(id),
    // The reply goes to the cache, which keeps the newest copy and has it offline.
    queryFn: ({ signal }) => engine.workspace.catchUp.loadDetail(id, signal).then(() => true),
  });

  useEffect(() => engine.workspace.holdOnScreen(id), [id]);

  const rowVersion = row?.schedule.updatedAt;
  const detailVersion = detail?.updatedAt;
  useEffect(() => {
    if (rowVersion && detailVersion && rowVersion > detailVersion) void refetch();
  }, [rowVersion, detailVersion, refetch]);

  const refresh = useCallback(async () => {
    await refetch();
  }, [refetch]);

  const state = detail ? 'ready' : stateWithoutDetail(error, isFetching, offline);
  const readFailed = error !== null && !isNoAnswer(error) && !isFetching;
  return { row, detail, state, readFailed, pending, refresh };
}
