import { engine } from '@/lib/sync/app-engine';
import type { SyncEngine } from '@/lib/sync/engine';

const signIn: SyncEngine['signIn'] = (credentials) => engine.signIn(credentials);

export function useSignIn(): SyncEngine['signIn'] {
  return signIn;
}
