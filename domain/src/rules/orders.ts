import { STATUSES, type OrderStatus, type Status } from '../model/vocabulary';

const FELL_THROUGH: readonly Status[] = ['rejected', 'cancelled', 'no_show'];

/** The statuses that the schedules of an order can have. */
export const STATUSES_UNDER_ORDER: Record<OrderStatus, readonly Status[]> = {
  open: STATUSES.filter((status) => status !== 'received'),
  partial: STATUSES,
  received: ['received', ...FELL_THROUGH],
  cancelled: ['cancelled'],
};

/** An order's status follows from the statuses of all the schedules that deliver it. */
export function orderStatusFrom(statuses: readonly Status[]): OrderStatus {
  if (statuses.length > 0 && statuses.every((status) => status === 'cancelled')) return 'cancelled';
  const standing = statuses.filter((status) => !FELL_THROUGH.includes(status));
  const received = standing.filter((status) => status === 'received').length;
  if (received === 0) return 'open';
  return received === standing.length ? 'received' : 'partial';
}

/** Whether a schedule's move between these statuses can change the status of its orders. */
export function affectsOrders(before: Status, after: Status): boolean {
  return before !== after && [before, after].some((status) => status === 'received' || FELL_THROUGH.includes(status));
}
