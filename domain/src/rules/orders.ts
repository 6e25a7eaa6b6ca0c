import type { OrderStatus, Status } from '../model/vocabulary';

const FELL_THROUGH: readonly Status[] = ['rejected', 'cancelled', 'no_show'];

/** An order's status follows from the statuses of all the schedules that deliver it. */
export function orderStatusFrom(statuses: readonly Status[]): OrderStatus {
  if (statuses.length > 0 && statuses.every((status) => status === 'cancelled')) return 'cancelled';
  const standing = statuses.filter((status) => !FELL_THROUGH.includes(status));
  const received = standing.filter((status) => status === 'received').length;
  if (received === 0) return 'open';
  return received === standing.length ? 'received' : 'partial';
}
