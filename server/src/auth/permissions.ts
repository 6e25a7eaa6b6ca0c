import { may, type Permission } from '@dock-scheduling/domain';

import type { Caller } from '../db/database';
import { Refusal } from '../refusal';

/** Visibility comes first, so a refusal never reveals that another location exists. */
export function requireAccess(caller: Caller, locationId: string, permission: Permission): void {
  if (!caller.locationIds.includes(locationId)) throw new Refusal('not_found');
  if (!may(caller.role, permission)) throw new Refusal('forbidden');
}
