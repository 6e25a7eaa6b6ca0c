import {
  dayAt,
  dayRangeSchema,
  indicatorRange,
  indicatorsFrom,
  spanOfDays,
  toInstant,
  type DockUse,
  type Indicators,
  type IndicatorsQuery,
  type Instant,
  type Tally,
} from '@dock-scheduling/domain';

import type { Identity } from '../db/database';
import { prepare } from '../db/query';
import { parseOrRefuse } from '../refusal';
import type { Services } from '../services';
import { locationsInScope, SPANS, spanColumns, type SpanColumns } from '../sites/locations';

function minutes(interval: string): string {
  return `coalesce(extract(epoch from ${interval}), 0)::float8 / 60`;
}

/** It reads only columns that the index `schedules_slot` holds. */
const selectTallies = prepare<[...SpanColumns, now: Instant], Tally>(`
  select vehicle_type as "vehicleType", cargo_type as "cargoType",
    count(*)::int as total,
    count(confirmed_at)::int as "confirmedEver",
    count(*) filter (where status = 'rejected')::int as rejected,
    count(*) filter (where status = 'no_show')::int as "noShows",
    count(*) filter (where slot_end <= $4)::int as "slotsPassed",
    count(responded_at)::int as responded,
    ${minutes('sum(responded_at - requested_at)')} as "responseMinutes",
    count(received_at)::int as received,
    ${minutes('sum(received_at - arrived_at)')} as "visitMinutes",
    count(received_at) filter (where arrived_at - slot_start <= tolerance)::int as "onTime"
  from ${SPANS},
    lateral (select make_interval(mins => wait_tolerance_min) as tolerance from locations where id = location offset 0) l,
    lateral (
      select vehicle_type, cargo_type, status, slot_start, slot_end,
        requested_at, responded_at, confirmed_at, arrived_at, received_at
      from schedules where location_id = location and slot_start >= first and slot_start < next offset 0) s
  group by 1, 2`);

const selectDockUse = prepare<SpanColumns, DockUse>(`
  select
    ${minutes(`sum((
      select sum(least(received_at, next) - greatest(unload_start_at, first)) from schedules
      where location_id = location and bay_kind = 'dock' and received_at > first and unload_start_at < next))`)}
      as "occupiedMinutes",
    ${minutes(`sum((next - first) * (select count(*) from bays where location_id = location and kind = 'dock' and active))`)}
      as "availableMinutes"
  from ${SPANS}`);

export function readIndicators(
  { database, now }: Services,
  identity: Identity,
  query: IndicatorsQuery,
): Promise<Indicators> {
  return database.asUser(identity, async (tx) => {
    const spans = spanColumns(await locationsInScope(tx, query.locationId), (timezone) => {
      const range = indicatorRange(query, dayAt(now(), timezone));
      // Only a given start can make the range too long, or put it after today.
      if (query.from) parseOrRefuse(dayRangeSchema, range);
      return spanOfDays(range.from, range.to, timezone);
    });
    const [tallies, [docks]] = await Promise.all([
      tx.rows(selectTallies(...spans, toInstant(now()))),
      tx.finish(selectDockUse(...spans)),
    ]);
    return indicatorsFrom(tallies, docks!);
  });
}
