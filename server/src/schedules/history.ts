import { toInstant, type HistoryDraft, type Schedule } from '@dock-scheduling/domain';
import type { Insertable } from 'kysely';

import { prepare } from '../db/query';
import type { Tables } from '../db/tables';
import type { Transaction } from '../db/transaction';

/** Who made a write, under which key, and when it reached the server. */
export interface Authorship {
  actorId: string | null;
  changeKey: string | null;
  now: number;
}

export type HistoryRow = Insertable<Tables['history_events']>;

const COLUMNS =
  'schedule_id, location_id, type, from_status, to_status, payload, actor_id, at, recorded_at, change_key';

const insertHistory = prepare<[rowsJson: string]>(
  `insert into history_events (${COLUMNS}) select ${COLUMNS} from json_populate_recordset(null::history_events, $1)`,
);

export function historyRows(
  schedule: Pick<Schedule, 'id' | 'locationId'>,
  drafts: readonly HistoryDraft[],
  { actorId, changeKey, now }: Authorship,
): HistoryRow[] {
  return drafts.map((draft) => ({
    schedule_id: schedule.id,
    location_id: schedule.locationId,
    type: draft.type,
    from_status: draft.fromStatus,
    to_status: draft.toStatus,
    payload: draft.payload,
    actor_id: actorId,
    at: draft.at,
    recorded_at: toInstant(now),
    change_key: changeKey,
  }));
}

export function appendHistory(tx: Transaction, rows: readonly HistoryRow[]): void {
  tx.enqueue(insertHistory(JSON.stringify(rows)));
}
