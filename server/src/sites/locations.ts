import type { Location } from '@dock-scheduling/domain';

import { prepare } from '../db/query';
import type { Transaction } from '../db/transaction';
import { found } from '../refusal';

const selectLocations = prepare<[locationId: string | null], Location>(`
  select id, company_id as "companyId", name, timezone, wait_tolerance_min as "waitToleranceMin"
  from locations where id = any (app_location_ids()) and ($1::uuid is null or id = $1) order by name`);

/** The locations that a read covers: the one named, which must be the caller's, or else all of the caller's. */
export async function locationsInScope(tx: Transaction, locationId: string | undefined): Promise<Location[]> {
  const locations = await tx.rows(selectLocations(locationId ?? null));
  return locationId === undefined ? locations : [found(locations[0])];
}
