import type { QueueView } from '@/lib/sync/types';
import { useQueueStore } from '@/stores/queue-store';

export function useQueue(): QueueView {
  return useQueueStore((queue) => queue);
}
