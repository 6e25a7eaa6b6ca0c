import { dayAt, spanOfDays, type Day, type Instant } from '@dock-scheduling/domain';

import type { Identity } from '../db/database';
import { prepare } from '../db/query';
import type { Services } from '../services';
import { locationsInScope } from '../sites/locations';

/** Selects what the domain's `panelGroupOf` places on a Panel, in a form that the indexes can serve. */
const selectPanel = prepare<[locationIds: string[], starts: Instant[], ends: Instant[]], { panel: string }>(`
  with days as (select * from unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[]) as day (location, first, next))
  select concat('{"items":[', (
    select string_agg(document, ',' order by slot_start, id)
    from days, lateral (
      select id, slot_start, document from schedules
      where location_id = location and slot_start >= first and slot_start < next offset 0) today
  ), '],"carriedOver":[', (
    select string_agg(document, ',' order by slot_start, id)
    from days, lateral (
      select id, slot_start, document from schedules
      where location_id = location and status in ('arrived', 'unloading', 'verifying')
        and not (slot_start >= first and slot_start < next)
      union all
      select id, slot_start, document from schedules
      where location_id = location and status = 'confirmed' and slot_start < first) carried
  ), ']}') as panel`);

/** Gives the reply as JSON text. */
export function readPanel(
  { database, now }: Services,
  identity: Identity,
  { locationId, date }: { locationId?: string; date?: Day },
): Promise<string> {
  return database.asUser(identity, async (tx) => {
    const locations = await locationsInScope(tx, locationId);
    const spans = locations.map(({ timezone }) => {
      const day = date ?? dayAt(now(), timezone);
      return spanOfDays(day, day, timezone);
    });
    const [row] = await tx.finish(
      selectPanel(
        locations.map(({ id }) => id),
        spans.map(({ start }) => start),
        spans.map(({ end }) => end),
      ),
    );
    return row!.panel;
  });
}
