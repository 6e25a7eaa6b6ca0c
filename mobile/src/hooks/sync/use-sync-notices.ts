import { useEffect } from 'react';

import { engine } from '@/lib/sync/app-engine';
import type { SyncNotice } from '@/lib/sync/types';

export function useSyncNotices(handler: (notice: SyncNotice) => void): void {
  useEffect(() => engine.notices.listen(handler), [handler]);
}
