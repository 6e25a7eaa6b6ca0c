import { engine } from '@/lib/sync/app-engine';
import { useQueueStore } from '@/stores/queue-store';

const signOut = (): Promise<void> => engine.signOut();

export function useSignOut(): { unsentCount: number; signOut: () => Promise<void> } {
  const unsentCount = useQueueStore(({ waiting, setAside, conflicts, photos, unreadable }) =>
    conflicts.reduce(
      (count, { heldBack }) => count + 1 + heldBack.length,
      waiting.length + setAside.length + photos.length + unreadable,
    ),
  );
  return { unsentCount, signOut };
}
