import { create } from 'zustand';

import { DOUBLE_TAP_MS } from '@/constants/layout';

interface Sheets {
  openCount: number;
  /** True just after a sheet opens or closes, when a tap is the second half of a double tap. */
  settling: boolean;
}

export const useSheets = create<Sheets>(() => ({ openCount: 0, settling: false }));

let settleTimer: ReturnType<typeof setTimeout> | undefined;

function count(change: 1 | -1): void {
  useSheets.setState(({ openCount }) => ({ openCount: openCount + change, settling: true }));
  clearTimeout(settleTimer);
  settleTimer = setTimeout(() => useSheets.setState({ settling: false }), DOUBLE_TAP_MS);
}

/** Counts a sheet as open until the returned function is called. */
export function trackSheet(): () => void {
  count(1);
  return () => count(-1);
}
