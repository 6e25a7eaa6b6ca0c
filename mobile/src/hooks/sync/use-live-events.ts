import type { LiveEvent } from '@dock-scheduling/domain';
import { useEffect } from 'react';

import { engine } from '@/lib/sync/app-engine';

export function useLiveEvents(handler: (event: LiveEvent) => void): void {
  useEffect(() => engine.liveEvents.listen(handler), [handler]);
}
