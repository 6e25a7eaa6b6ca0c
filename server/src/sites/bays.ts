import type { Bay } from '@dock-scheduling/domain';

import { prepare } from '../db/query';

/** A query for bays as the API gives them. `condition` is fixed SQL on the alias `b`. */
export function bayQuery(condition: string): string {
  return `
    select b.id, b.location_id as "locationId", b.code, b.kind, b.active,
      (select holder.id from schedules holder where holder.bay_id = b.id and holder.bay_kind = 'dock'
         and holder.status in ('arrived', 'unloading', 'verifying')) as "heldBy"
    from bays b where ${condition}`;
}

export const selectBay = prepare<[bayId: string], Bay>(bayQuery('b.id = $1'));

export const selectBaysAt = prepare<[locationIds: string[]], Bay>(bayQuery('b.location_id = any($1)'));
