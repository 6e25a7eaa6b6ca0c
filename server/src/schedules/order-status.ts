import { orderStatusFrom, type OrderStatus, type Status } from '@dock-scheduling/domain';

import { prepare } from '../db/query';
import type { Transaction } from '../db/transaction';

const lockOrders = prepare<[orderIds: readonly string[]]>(
  'select from purchase_orders where id = any($1) order by id for no key update',
);

const selectOrders = prepare<[orderIds: readonly string[]], { id: string; status: OrderStatus; statuses: Status[] }>(
  'select id, status, statuses_delivering(id) as statuses from purchase_orders where id = any($1)',
);

const updateOrders = prepare<[orderIds: string[], statuses: OrderStatus[]]>(`
  update purchase_orders set status = changed.status
  from unnest($1::uuid[], $2::text[]) as changed (id, status) where purchase_orders.id = changed.id`);

/** Call it after the orders' schedules have been written. */
export async function refreshOrderStatuses(tx: Transaction, orderIds: readonly string[]): Promise<void> {
  if (orderIds.length === 0) return;
  // Read after the lock, so that two trucks of one order received at the same moment see each other.
  tx.enqueue(lockOrders(orderIds));
  const changed = (await tx.rows(selectOrders(orderIds)))
    .map(({ id, status, statuses }) => ({ id, before: status, status: orderStatusFrom(statuses) }))
    .filter(({ before, status }) => status !== before);
  if (changed.length === 0) return;
  tx.enqueue(
    updateOrders(
      changed.map(({ id }) => id),
      changed.map(({ status }) => status),
    ),
  );
}
