import { useShallow } from 'zustand/react/shallow';

import type { QueuedPhoto } from '@/lib/sync/types';
import { useQueueStore } from '@/stores/queue-store';

/** One schedule's photos that are waiting or were refused, or all of the user's. */
export function usePhotoQueue(scheduleId?: string): readonly QueuedPhoto[] {
  return useQueueStore(
    useShallow(({ photos }) => photos.filter((photo) => scheduleId === undefined || photo.scheduleId === scheduleId)),
  );
}
