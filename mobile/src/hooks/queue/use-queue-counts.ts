import { useShallow } from 'zustand/react/shallow';

import { useQueueStore } from '@/stores/queue-store';

/** What will be sent by itself, and what needs the user. */
export function useQueueCounts(): { waiting: number; conflicts: number } {
  return useQueueStore(
    useShallow(({ waiting, setAside, conflicts, unreadable, photos }) => {
      const refusedPhotos = photos.filter(({ refusal }) => refusal).length;
      return {
        waiting: waiting.length + setAside.length + photos.length - refusedPhotos,
        conflicts: conflicts.length + unreadable + refusedPhotos,
      };
    }),
  );
}
