import type { Bay } from '@dock-scheduling/domain';
import { useMemo } from 'react';

import { useBoardStore } from '@/stores/board-store';

export function useBays(locationId: string): readonly Bay[] {
  const projection = useBoardStore((board) => board.projection);
  return useMemo(() => projection.baysAt(locationId), [projection, locationId]);
}
