import { randomUUID } from 'node:crypto';

import {
  notificationKindFor,
  recipientsOf,
  toInstant,
  type InboxNotification,
  type Role,
  type Schedule,
} from '@dock-scheduling/domain';

import { hasAny, insertMany, prepare } from '../db/query';
import type { Transaction } from '../db/transaction';
import type { BusMessage } from '../live/bus';

const selectStaff = prepare<[locationId: string], { id: string; role: Role }>(
  'select id, role from users join user_locations on user_id = id where location_id = $1 and not disabled',
);

/** Fills the inboxes of those who are told that a schedule has reached its status, and gives the live events. */
export async function notifyOfStatus(
  tx: Transaction,
  schedule: Schedule,
  { actorId, requesterId, now }: { actorId: string | null; requesterId: string | null; now: number },
): Promise<BusMessage[]> {
  const kind = notificationKindFor(schedule.status);
  if (!kind) return [];
  const { id: scheduleId, locationId, supplierName, plate, slotStart } = schedule;
  const staff = await tx.rows(selectStaff(locationId));
  const shared = {
    scheduleId,
    kind,
    readAt: null,
    createdAt: toInstant(now),
    locationId,
    supplierName,
    plate,
    slotStart,
  };
  const notifications = recipientsOf(kind, staff, { actorId, requesterId }).map((userId): InboxNotification => ({
    id: randomUUID(),
    userId,
    ...shared,
  }));
  const rows = notifications.map(({ id, userId, createdAt }) => ({
    id,
    user_id: userId,
    schedule_id: scheduleId,
    location_id: locationId,
    kind,
    created_at: createdAt,
  }));
  if (hasAny(rows)) tx.enqueue(insertMany('notifications', rows));
  return notifications.map((notification) => ({
    kind: 'event',
    locationId,
    userId: notification.userId,
    event: { type: 'notification.created', notification },
  }));
}
