import { matchKey } from '@dock-scheduling/domain';
import { sql } from 'kysely';

import type { Context } from '../admin/context';
import { violatedConstraint } from '../db/database';
import type { Transaction } from '../db/transaction';
import { resync } from '../live/bus';
import { UsageError } from '../refusal';
import { insertSchedules } from '../schedules/insert';
import type { Delivery } from './deliveries';
import { conflictsWith, readExisting } from './existing';
import { refuseIfAny, type Problem } from './problems';

const CHUNK_SIZE = 1000;
const FILLED_TABLES = ['suppliers', 'purchase_orders', 'schedules', 'schedule_orders', 'invoices', 'history_events'];

export interface ImportRequest {
  location: { id: string; companyId: string };
  deliveries: Delivery[];
  confirmed?: boolean;
  dryRun?: boolean;
}

export interface ImportResult {
  added: number;
  /** Schedules that were there already, and are left as they are. */
  skipped: number;
}

function inChunks<T>(items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / CHUNK_SIZE) }, (_, index) =>
    items.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

async function findNew(tx: Transaction, { location, deliveries }: ImportRequest): Promise<Delivery[]> {
  const fresh: Delivery[] = [];
  const problems: Problem[] = [];
  for (const chunk of inChunks(deliveries)) {
    const stored = await readExisting(tx, location.companyId, chunk);
    for (const delivery of chunk) {
      const existing = stored.get(matchKey(delivery.schedule.ticketCode));
      if (existing) problems.push(...conflictsWith(existing, delivery));
      else fresh.push(delivery);
    }
  }
  refuseIfAny(problems);
  return fresh;
}

async function addNew(tx: Transaction, { now, emit }: Context, request: ImportRequest): Promise<number> {
  const { location, confirmed, dryRun } = request;
  // Imports into one company take turns, so the second finds what the first has added.
  tx.enqueue(sql`select pg_advisory_xact_lock(hashtextextended(${location.companyId}, 0))`);
  const fresh = await findNew(tx, request);
  if (dryRun) return fresh.length;

  const booking = { companyId: location.companyId, confirmed, actorId: null, changeKey: null, now: now() };
  let written = 0;
  for (const chunk of inChunks(fresh.map(({ schedule }) => schedule))) {
    written += (await insertSchedules(tx, chunk, booking)).length;
    if (fresh.length > CHUNK_SIZE) await emit(`Writing ${written} of ${fresh.length} schedules`);
  }
  return written;
}

/** Stores all of the new deliveries or none. It notifies nobody; open Panels are told once to fetch again. */
export async function storeImport(context: Context, request: ImportRequest): Promise<ImportResult> {
  const { database, bus } = context;
  const added = await database
    .asOwner((tx) => addNew(tx, context, request))
    .catch((error: unknown) => {
      if (violatedConstraint(error) !== 'one_schedule_per_ticket') throw error;
      throw new UsageError('Nothing was imported, because one of its tickets was booked meanwhile. Run it again.');
    });
  if (added > 0 && !request.dryRun) {
    bus.publish([resync(request.location.id)]);
    // A small import leaves the statistics good enough, and routine maintenance sees to them.
    if (added >= CHUNK_SIZE) for (const table of FILLED_TABLES) await database.runAlone(`analyze ${table}`);
  }
  return { added, skipped: request.deliveries.length - added };
}
