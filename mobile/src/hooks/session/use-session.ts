import type { SessionState } from '@/lib/sync/types';
import { useSessionStore } from '@/stores/session-store';

export function useSession(): SessionState {
  return useSessionStore(({ state }) => state);
}
