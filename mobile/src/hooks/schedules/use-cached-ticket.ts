import type { Schedule } from '@dock-scheduling/domain';

import { findTicket } from '@/lib/cache/board';
import { engine } from '@/lib/sync/app-engine';

function lookUp(code: string): Schedule | undefined {
  return findTicket(engine.views.board.getState().rows, engine.views.location.getState().selectedId, code);
}

export function useCachedTicket(): (code: string) => Schedule | undefined {
  return lookUp;
}
