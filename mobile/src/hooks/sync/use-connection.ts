import { useShallow } from 'zustand/react/shallow';

import { useConnectionStore } from '@/stores/connection-store';

/**
 * A server that answers only with errors counts as offline too: what is shown is just as old.
 * `lastUpdatedAt` is null while online, so that its moving on redraws nothing.
 */
export function useConnection(): { offline: boolean; lastUpdatedAt: number | null } {
  return useConnectionStore(
    useShallow(({ offline, behind, lastUpdatedAt }) =>
      offline || behind ? { offline: true, lastUpdatedAt } : { offline: false, lastUpdatedAt: null },
    ),
  );
}
