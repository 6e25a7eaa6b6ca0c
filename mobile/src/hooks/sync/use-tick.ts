import { useShallow } from 'zustand/react/shallow';

import { useClockStore } from '@/stores/clock-store';

/** Follows the server's clock on one shared tick, and redraws only when the selected value changes. */
export function useTick<T>(select: (serverNow: number) => T): T {
  return useClockStore(useShallow(({ now }) => select(now)));
}
