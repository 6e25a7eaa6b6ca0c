import type { Role } from '../model/vocabulary';

const GRANTS = {
  /** Steps, bays on schedules, notes and photos. */
  receive: ['operator', 'coordinator'],
  decide: ['coordinator'],
  createSchedule: ['coordinator', 'admin'],
  /** Docks, spaces and the tolerance. */
  administer: ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof GRANTS;

export function may(role: Role, permission: Permission): boolean {
  const allowed: readonly Role[] = GRANTS[permission];
  return allowed.includes(role);
}
