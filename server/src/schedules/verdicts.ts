import { createHash } from 'node:crypto';

import type { Instant } from '@dock-scheduling/domain';

import { prepare } from '../db/query';
import type { Answer } from '../refusal';

/** The answer that an idempotency key was given. */
export interface Verdict extends Answer {
  key: string;
  scheduleId: string;
  fingerprint: string;
  producedUpdatedAt: Instant | null;
}

/** `content` must list its fields in a fixed order, as a parsed schema does. */
export function fingerprintOf(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('base64url');
}

/** A query for the caller's verdicts. `keys` is fixed SQL for an array of keys. */
export function verdictQuery(keys: string): string {
  return `
    select key, schedule_id as "scheduleId", fingerprint, status, body, iso(produced_updated_at) as "producedUpdatedAt"
    from verdicts where user_id = (select app_user_id()) and key = any(${keys})`;
}

export const selectVerdict = prepare<[key: string], Verdict>(verdictQuery('array[$1::uuid]'));

const insertVerdictRow = prepare<[string, string, string, number, string, Instant | null]>(`
  insert into verdicts (user_id, key, schedule_id, fingerprint, status, body, produced_updated_at)
  values (app_user_id(), $1, $2, $3, $4, $5, $6)`);

export function insertVerdict(verdict: Verdict): ReturnType<typeof insertVerdictRow> {
  const { key, scheduleId, fingerprint, status, body, producedUpdatedAt } = verdict;
  return insertVerdictRow(key, scheduleId, fingerprint, status, body, producedUpdatedAt);
}
