import { dayAt, spanOfDays, type Day } from '@dock-scheduling/domain';

import type { Identity } from '../db/database';
import { prepare } from '../db/query';
import { ReusableJson } from '../http/reusable-json';
import type { Services } from '../services';
import { locationsInScope, SPANS, spanColumns, type SpanColumns } from '../sites/locations';

const KEPT = { panels: 40, bytesEach: 512 * 1024 };

/**
 * Selects what the domain's `panelGroupOf` places on a Panel, in a form that the indexes can serve.
 * The JSON is left out when the rows have the fingerprint that the caller already holds.
 */
const selectPanel = prepare<[...SpanColumns, held: string | null], { fingerprint: string; json: string | null }>(`
  with listed as materialized (
    select s.* from ${SPANS}, lateral (
      select false as carried, id, slot_start, document from schedules
      where location_id = location and slot_start >= first and slot_start < next
      union all
      select true, id, slot_start, document from schedules
      where location_id = location and status in ('arrived', 'unloading', 'verifying')
        and not (slot_start >= first and slot_start < next)
      union all
      select true, id, slot_start, document from schedules
      where location_id = location and status = 'confirmed' and slot_start < first) s)
  select fingerprint, case when fingerprint is distinct from $4 then concat(
    '{"items":[', (select string_agg(document, ',' order by slot_start, id) from listed where not carried),
    '],"carriedOver":[', (select string_agg(document, ',' order by slot_start, id) from listed where carried), ']}')
    end as json
  from (select concat(count(*), ':', sum(hashtextextended(document, 0))) as fingerprint from listed) hashed`);

/**
 * A location's phones all ask for the same Panel, and fetching and compressing it is most of the cost. Every request
 * still reads its rows under row-level security, so a kept reply is never stale and never another user's to see.
 */
const recent = new Map<string, { fingerprint: string; reply: ReusableJson }>();

function keep(scope: string, fingerprint: string, reply: ReusableJson): void {
  recent.delete(scope);
  if (reply.bytes.length <= KEPT.bytesEach) recent.set(scope, { fingerprint, reply });
  if (recent.size > KEPT.panels) recent.delete(recent.keys().next().value!);
}

export function readPanel(
  { database, now }: Services,
  identity: Identity,
  { locationId, date }: { locationId?: string; date?: Day },
): Promise<ReusableJson> {
  return database.asUser(identity, async (tx) => {
    const spans = spanColumns(await locationsInScope(tx, locationId), (timezone) => {
      const day = date ?? dayAt(now(), timezone);
      return spanOfDays(day, day, timezone);
    });
    const scope = spans.join();
    const held = recent.get(scope);
    const { fingerprint, json } = (await tx.finish(selectPanel(...spans, held?.fingerprint ?? null)))[0]!;
    const reply = json === null ? held!.reply : new ReusableJson(json);
    keep(scope, fingerprint, reply);
    return reply;
  });
}
