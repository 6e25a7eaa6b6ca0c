import { EXPECTED_STATUSES, type Instant, type SearchType } from '@dock-scheduling/domain';

import { prepare, type Statement } from '../db/query';
import type { PageRow } from '../http/paging';
import { INVOICE_DETAIL_JSON, ORDER_JSON } from '../schedules/record-json';
import type { SpanColumns } from '../sites/locations';

/** Which parts a search's statement has. What the user typed only ever travels in `SearchValues`. */
export interface SearchShape {
  type: SearchType;
  hasText: boolean;
  /** The few schedules that the status filter leaves, or for "received" the few that it rules out. */
  shortlist: 'byStatus' | 'byOrders' | 'allButExpected' | null;
}

export type Position = [slotStart: Instant, scheduleId: string, recordId: string];

export type SearchValues = [
  ...SpanColumns,
  ...Position,
  companyId: string,
  limit: number,
  status: string | null,
  code: string | null,
  plate: string | null,
  orderIds: string[],
];

const PARAMETERS = 'uuid[] timestamptz[] timestamptz[] timestamptz uuid uuid uuid int text text text uuid[]'
  .split(' ')
  .map((type, index) => `$${index + 1}::${type}`);
const [LOCATIONS, STARTS, ENDS, AFTER_SLOT, AFTER_SCHEDULE, AFTER_RECORD] = PARAMETERS;
const [COMPANY, LIMIT, STATUS, CODE, PLATE, ORDERS] = PARAMETERS.slice(6);

const OWN_KIND: Record<SearchType, string> = { schedules: 'ticket', orders: 'order', invoices: 'invoice' };

/** A range rather than LIKE: it is literal, and row-level security lets it use an index. */
function startsWith(column: string, prefix: string | undefined): string {
  return `(${column} >= ${prefix} and ${column} < ${prefix} || chr(1114111))`;
}

const PLATE_MATCHES = `kind = 'plate' and ${startsWith('key', PLATE)}`;
const CODE_MATCHES = `kind in ('invoice', 'order', 'ticket') and ${startsWith('key', CODE)}`;

/** For a row with `location_id` and `slot_start`. A location outside the search has no span, and so fails. */
const IN_SCOPE = `slot_start >= (${STARTS})[array_position(${LOCATIONS}, location_id)]
  and slot_start < (${ENDS})[array_position(${LOCATIONS}, location_id)]`;

const IN_WEEK = `slot_start >= weeks.week and slot_start < weeks.week + interval '168 hours'`;

function latestWeekBefore(bound: string): string {
  return `(select week from search_keys where company_id = ${COMPANY} and week < ${bound}
    and week > (select min(first) - interval '168 hours' from unnest(${STARTS}) first) order by week desc limit 1)`;
}

/** The weeks that hold schedules, newest first, from where the page starts. */
const WEEKS = `weeks (week) as (
  select ${latestWeekBefore(`least(${AFTER_SLOT} + interval '1 ms', (select max(next) from unnest(${ENDS}) next))`)}
  union all
  select ${latestWeekBefore('weeks.week')} from weeks where week is not null)`;

const OF_ORDERS = `of_orders as materialized (
  select s.* from unnest(${ORDERS}) wanted,
    lateral (select schedule_id from schedule_orders where order_id = wanted offset 0) link,
    lateral (select slot_start, id, location_id from schedules where id = schedule_id offset 0) s)`;

const SHORTLISTS = {
  byStatus: `select slot_start, id from schedules
    where company_id = ${COMPANY} and status = ${STATUS} and status <> 'received' and ${IN_WEEK} and ${IN_SCOPE}`,
  byOrders: `select slot_start, id from of_orders where ${IN_WEEK} and ${IN_SCOPE}`,
};

const EXPECTED = `select slot_start, id from schedules
  where company_id = ${COMPANY} and status = any('{${EXPECTED_STATUSES}}') and status <> 'received' and ${IN_WEEK}`;

function filedUnder(condition: string): string {
  return `select slot_start, schedule_id from search_keys
    where company_id = ${COMPANY} and week = weeks.week and ${condition} and ${IN_SCOPE}`;
}

/** One week's schedules that may hold a match, read from indexes alone. */
function candidates({ type, hasText, shortlist }: SearchShape): string {
  const filed = hasText
    ? `${filedUnder(PLATE_MATCHES)} union all ${filedUnder(CODE_MATCHES)}`
    : filedUnder(`kind = '${OWN_KIND[type]}'`);
  if (!shortlist) return filed;
  if (shortlist === 'allButExpected') return `(${filed}) except ${EXPECTED} and exists (${filed})`;
  if (!hasText) return SHORTLISTS[shortlist];
  return `select * from (${filed}) keys where exists (${SHORTLISTS[shortlist]}) intersect ${SHORTLISTS[shortlist]}`;
}

/** An order or invoice is found by its own number, or through a schedule, but not by a sibling's number. */
function foundThrough(scheduleId: string, numberKey: string, { type, hasText }: SearchShape): string {
  if (!hasText) return 'true';
  return `(${startsWith(numberKey, CODE)} or exists (
    select from (select kind, key from search_keys where schedule_id = ${scheduleId} offset 0) keys
    where kind <> '${OWN_KIND[type]}' and (${PLATE_MATCHES} or ${CODE_MATCHES})))`;
}

function hasStatus(alias: string): string {
  return `(${STATUS} is null or ${alias}.status = ${STATUS})`;
}

/** The records that the candidate `c` stands for, in falling order of id. */
function records(shape: SearchShape): string {
  const schedule = `(select document, status, order_ids from schedules where id = c.id offset 0) s`;
  switch (shape.type) {
    case 'schedules':
      return `select c.id, document as item from ${schedule} where ${hasStatus('s')}`;
    case 'invoices':
      return `select i.id, ${INVOICE_DETAIL_JSON}::text as item from ${schedule}, invoices i
        where i.schedule_id = c.id and ${hasStatus('s')} and ${foundThrough('c.id', 'i.number_key', shape)}
        order by i.id desc`;
    case 'orders':
      // An order with several schedules is listed once, at the latest one that matches.
      return `select o.id, ${ORDER_JSON}::text as item
        from ${schedule}, unnest(order_ids) wanted, lateral (select * from purchase_orders where id = wanted offset 0) o
        where ${hasStatus('o')} and ${foundThrough('c.id', 'o.number_key', shape)} and not exists (
          select from (select schedule_id from schedule_orders where order_id = o.id and schedule_id <> c.id offset 0) link,
            lateral (select id, slot_start, location_id from schedules where id = schedule_id offset 0) later
          where (later.slot_start, later.id) > (c.slot_start, c.id) and ${IN_SCOPE}
            and ${foundThrough('later.id', 'o.number_key', shape)} offset 0)
        order by o.id desc`;
  }
}

/** Lateral joins keep the order of their left side, so the limit stops the walk as soon as the page is full. */
function searchText(shape: SearchShape): string {
  return `
    with recursive ${WEEKS}, ${OF_ORDERS}, every_parameter_has_a_type as (select ${PARAMETERS.join(', ')})
    select record.item, array[iso(c.slot_start), c.id::text, record.id::text] as position
    from weeks,
      lateral (
        select distinct on (slot_start, id) slot_start, id from (${candidates(shape)}) found (slot_start, id)
        where (slot_start, id) <= (${AFTER_SLOT}, ${AFTER_SCHEDULE}) order by slot_start desc, id desc) c,
      lateral (${records(shape)} offset 0) record
    where (c.slot_start, c.id, record.id) < (${AFTER_SLOT}, ${AFTER_SCHEDULE}, ${AFTER_RECORD})
    limit ${LIMIT}`;
}

const statements = new Map<string, (...values: SearchValues) => Statement<PageRow>>();

/** Lists records by their schedule's slot, latest first. */
export function searchStatement(shape: SearchShape, values: SearchValues): Statement<PageRow> {
  const name = `${shape.type} ${shape.hasText} ${shape.shortlist}`;
  if (!statements.has(name)) statements.set(name, prepare(searchText(shape)));
  return statements.get(name)!(...values);
}
