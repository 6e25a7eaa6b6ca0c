import { useEffect } from 'react';

import { engine } from '@/lib/sync/app-engine';

/** Runs while the session still works. Sign-out waits two seconds for it at most. */
export function useBeforeSignOut(task: () => Promise<void>): void {
  useEffect(() => engine.beforeSignOut(task), [task]);
}
