import type { Instant, SearchType, Status } from '@dock-scheduling/domain';

import { prepare, type Statement } from '../db/query';
import type { PageRow } from '../http/paging';
import { INVOICE_DETAIL_JSON, ORDER_JSON } from '../schedules/record-json';
import type { SpanColumns } from '../sites/locations';

/** Which parts a search's statement has. What the user typed only ever travels in `SearchValues`. */
export interface SearchShape {
  type: SearchType;
  hasText: boolean;
  /** The schedules that the status filter leaves. Most are received, so that status is a bound and not a list. */
  shortlist: 'byStatus' | 'byStatusOrReceived' | 'byOrders' | null;
}

export type Position = [slotStart: Instant, scheduleId: string, recordId: string];

/** The least and the greatest of a list. */
export type Extremes = [least: string | null, greatest: string | null];

export type SearchValues = [
  ...SpanColumns,
  ...ofLocationIds: Extremes,
  ...ofStarts: Extremes,
  ...ofEnds: Extremes,
  ...Position,
  companyId: string,
  limit: number,
  status: string | null,
  code: string | null,
  plate: string | null,
  orderIds: readonly string[],
  shortlistedStatuses: readonly Status[],
];

const PARAMETERS = `uuid[] timestamptz[] timestamptz[] uuid uuid timestamptz timestamptz timestamptz timestamptz
  timestamptz uuid uuid uuid int text text text uuid[] text[]`
  .split(/\s+/)
  .map((type, index) => `$${index + 1}::${type}`);
const [LOCATIONS, STARTS, ENDS, FIRST_LOCATION, LAST_LOCATION, FIRST_START, LAST_START, FIRST_END, LAST_END] =
  PARAMETERS;
const [AFTER_SLOT, AFTER_SCHEDULE, AFTER_RECORD, COMPANY, LIMIT, STATUS, CODE, PLATE, ORDERS, STATUSES] =
  PARAMETERS.slice(9);

/** Up to this many matches in a week are quicker to look up than the week's list is to read. */
const FEW_KEYS = 16;

const OWN_KIND: Record<SearchType, string> = { schedules: 'ticket', orders: 'order', invoices: 'invoice' };

/** A range rather than LIKE: it is literal, and row-level security lets it use an index. */
function startsWith(column: string, prefix: string | undefined): string {
  return `(${column} >= ${prefix} and ${column} < ${prefix} || chr(1114111))`;
}

/** One for each kind of key, so that each is one range of the index. */
const TEXT_MATCHES = ['plate', ...Object.values(OWN_KIND)].map(
  (kind) => `kind = '${kind}' and ${startsWith('key', kind === 'plate' ? PLATE : CODE)}`,
);

/**
 * A search covers one location or all of the user's, and row-level security hides any others. So the range says as
 * much as the list, and costs less for each row.
 */
const AMONG_LOCATIONS = `location_id between ${FIRST_LOCATION} and ${LAST_LOCATION}`;

/** For a row with `location_id` and `slot_start`. Only at the ends of the range does a location's own day matter. */
const IN_DATES = `(
  slot_start >= ${LAST_START} and slot_start < ${FIRST_END}
  or slot_start >= (${STARTS})[array_position(${LOCATIONS}, location_id)]
    and slot_start < (${ENDS})[array_position(${LOCATIONS}, location_id)])`;

/** A bare range of locations would make the planner prefer the index of schedules by location. */
const IN_SCOPE = `(${AMONG_LOCATIONS}) is true and ${IN_DATES}`;

/** Without the sub-select, the embedded database does not end an index scan at the week's end. */
const IN_WEEK = `slot_start >= weeks.week and slot_start < (select weeks.week + interval '168 hours')`;

function latestWeekBefore(bound: string): string {
  return `(select week from search_keys where company_id = ${COMPANY} and week < ${bound}
    and week > (select ${FIRST_START} - interval '168 hours') order by week desc limit 1)`;
}

/** The weeks that hold schedules, newest first, from where the page starts. */
const WEEKS = `weeks (week) as (
  select ${latestWeekBefore(`least(${AFTER_SLOT} + interval '1 ms', ${LAST_END})`)}
  union all
  select ${latestWeekBefore('weeks.week')} from weeks where week is not null)`;

const OF_ORDERS = `of_orders as materialized (
  select s.* from unnest(${ORDERS}) wanted,
    lateral (select schedule_id from schedule_orders where order_id = wanted offset 0) link,
    lateral (select slot_start, id, location_id from schedules where id = schedule_id offset 0) s)`;

function withStatus(status: string): string {
  return `from schedules where company_id = ${COMPANY} and status = ${status} and ${IN_WEEK} and ${IN_SCOPE}`;
}

const LAST_RECEIVED = `(select slot_start ${withStatus(`'received'`)} order by slot_start desc limit 1)`;

/** One status at a time, because a list would make the planner prefer another index. */
const OF_STATUSES = `from unnest(${STATUSES}) wanted,
  lateral (select slot_start, id ${withStatus('wanted')} offset 0) s`;

function filedUnder(condition: string): string {
  return `select slot_start, schedule_id from search_keys
    where company_id = ${COMPANY} and week = weeks.week and ${condition} and ${AMONG_LOCATIONS} and ${IN_DATES}`;
}

/** One week's schedules that may hold a match, read from indexes alone. */
function candidates({ type, hasText, shortlist }: SearchShape): string {
  const filed = hasText ? TEXT_MATCHES.map(filedUnder).join(' union all ') : filedUnder(`kind = '${OWN_KIND[type]}'`);
  if (!shortlist) return filed;

  const listed = shortlist === 'byOrders' ? `from of_orders where ${IN_WEEK} and ${IN_SCOPE}` : OF_STATUSES;
  // "is true" keeps the list from becoming a join, so that it is read only when it is needed.
  const isListed = `(schedule_id in (select id ${listed})) is true`;
  if (shortlist === 'byStatusOrReceived') {
    return `select * from (${filed} offset 0) keys
      where (${LAST_RECEIVED} is not null or exists (select ${listed})) and (slot_start <= ${LAST_RECEIVED} or ${isListed})`;
  }
  if (!hasText) return `select slot_start, id ${listed}`;

  const lookedUp =
    shortlist === 'byStatus' ? `(select status from schedules where id = schedule_id) = any (${STATUSES})` : 'true';
  return `with keys as materialized (${filed})
    select * from keys where exists (select ${listed})
      and case when exists (select from keys offset ${FEW_KEYS}) then ${isListed} else ${lookedUp} end`;
}

/** An order or invoice is found by its own number, or through a schedule, but not by a sibling's number. */
function foundThrough(scheduleId: string, numberKey: string, { type, hasText }: SearchShape): string {
  if (!hasText) return 'true';
  return `(${startsWith(numberKey, CODE)} or exists (
    select from (select kind, key from search_keys where schedule_id = ${scheduleId} offset 0) keys
    where kind <> '${OWN_KIND[type]}' and (${TEXT_MATCHES.join(' or ')})))`;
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
