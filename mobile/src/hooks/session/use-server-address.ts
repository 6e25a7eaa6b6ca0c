import { SERVER_IS_EDITABLE } from '@/lib/session/default-server';
import { engine } from '@/lib/sync/app-engine';
import type { SyncEngine } from '@/lib/sync/engine';
import { useSessionStore } from '@/stores/session-store';

const save: SyncEngine['setServer'] = (typed) => engine.setServer(typed);

export function useServerAddress(): { address: string; editable: boolean; save: SyncEngine['setServer'] } {
  const address = useSessionStore(({ server }) => server);
  return { address, editable: SERVER_IS_EDITABLE, save };
}
