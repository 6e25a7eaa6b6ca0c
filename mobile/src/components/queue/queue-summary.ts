import { joinFacts } from '@/lib/format';
import { t } from '@/lib/text';

/** Empty when nothing waits. */
export function summarizeQueue({ waiting, conflicts }: { waiting: number; conflicts: number }): string {
  return joinFacts(
    conflicts > 0 && t('queue.conflictCount', { count: conflicts }),
    waiting > 0 && t('queue.waitingCount', { count: waiting }),
  );
}
