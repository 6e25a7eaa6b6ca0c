import { useCallback, useState } from 'react';

import { engine } from '@/lib/sync/app-engine';
import type { PanelSection } from '@/lib/sync/types';
import { useBoardStore } from '@/stores/board-store';
import { useConnectionStore } from '@/stores/connection-store';

export interface Panel {
  /** `failed` and `offline` mean that there is nothing cached to show. */
  state: 'loading' | 'ready' | 'failed' | 'offline';
  groups: readonly PanelSection[];
  refreshing: boolean;
  refresh: () => Promise<void>;
}

const NO_GROUPS: readonly PanelSection[] = [];

export function usePanel(): Panel {
  const groups = useBoardStore(({ isLoaded, sections }) => (isLoaded ? sections : null));
  const state = useConnectionStore(({ offline, behind }): Panel['state'] => {
    if (groups) return 'ready';
    if (offline) return 'offline';
    return behind ? 'failed' : 'loading';
  });
  const [refreshing, setRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setRefreshing(true);
    await engine.workspace.syncNow();
    setRefreshing(false);
  }, []);
  return { state, groups: groups ?? NO_GROUPS, refreshing, refresh };
}
