import type { Instant, Location, Span } from '@dock-scheduling/domain';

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

/** Each location with its own span of time, as the first three parameters of a statement that reads `SPANS`. */
export type SpanColumns = [locationIds: string[], starts: Instant[], ends: Instant[]];

export const SPANS = 'unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[]) as span (location, first, next)';

export function spanColumns(locations: readonly Location[], spanIn: (timezone: string) => Span): SpanColumns {
  const spans = locations.map(({ timezone }) => spanIn(timezone));
  return [locations.map(({ id }) => id), spans.map(({ start }) => start), spans.map(({ end }) => end)];
}
