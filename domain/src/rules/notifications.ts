import { NOTIFICATION_KINDS, type NotificationKind, type Role, type Status } from '../model/vocabulary';

const AUDIENCE: Record<NotificationKind, { roles: readonly Role[]; requester: boolean }> = {
  requested: { roles: ['coordinator'], requester: false },
  confirmed: { roles: ['operator', 'coordinator'], requester: true },
  rescheduled: { roles: ['operator', 'coordinator'], requester: true },
};

export function notificationKindFor(status: Status): NotificationKind | null {
  return NOTIFICATION_KINDS.find((kind) => kind === status) ?? null;
}

/** Who among a location's staff is told. The actor hears of their own decision only as the requester. */
export function recipientsOf(
  kind: NotificationKind,
  staff: readonly { id: string; role: Role }[],
  people: { actorId: string | null; requesterId: string | null },
): string[] {
  const { roles, requester } = AUDIENCE[kind];
  return staff
    .filter(
      ({ id, role }) => (requester && id === people.requesterId) || (id !== people.actorId && roles.includes(role)),
    )
    .map(({ id }) => id);
}
