import { listOf, noteSchema, scheduleSchema, type Instant, type Note, type Schedule } from '@dock-scheduling/domain';
import { z } from 'zod';

import { errorFromReply, isRefusal, type Refusal } from '../http/api-error';
import type { Session } from '../session/session';
import { wireFields, type OutboxItem } from './outbox-item';

const BATCH_TIMEOUT_MS = 30_000;

export type Verdict = { item: OutboxItem } & ({ accepted: Schedule | Note } | { refusal: Refusal });

const acceptedSchema = z.union([scheduleSchema, noteSchema]);

/** Bodies are read one by one, so that one which this release cannot read spoils no other. */
const batchSchema = listOf(z.object({ key: z.string().nullable(), status: z.number(), body: z.unknown() }));

async function deliverOne(session: Session, item: OutboxItem, sentAt: () => Instant): Promise<Verdict> {
  try {
    const accepted = await session.request(() => ({
      method: 'POST',
      path: `/schedules/${item.scheduleId}/${item.change.action}`,
      body: { ...wireFields(item), sentAt: sentAt() },
      idempotencyKey: item.key,
      schema: acceptedSchema,
    }));
    return { item, accepted };
  } catch (error) {
    if (isRefusal(error)) return { item, refusal: error };
    throw error;
  }
}

function readVerdict(item: OutboxItem, status: number, body: unknown): Verdict | undefined {
  if (status < 300) {
    const accepted = acceptedSchema.safeParse(body).data;
    return accepted && { item, accepted };
  }
  const refusal = errorFromReply(status, body);
  return isRefusal(refusal) ? { item, refusal } : undefined;
}

async function deliverBatch(session: Session, items: readonly OutboxItem[], sentAt: () => Instant): Promise<Verdict[]> {
  const sent = items.map((item) => ({
    key: item.key,
    scheduleId: item.scheduleId,
    action: item.change.action,
    ...wireFields(item),
  }));
  const reply = await session.request(() => ({
    method: 'POST',
    path: '/replay',
    body: { sentAt: sentAt(), items: sent },
    schema: batchSchema,
    timeoutMs: BATCH_TIMEOUT_MS,
  }));
  const verdicts: Verdict[] = [];
  for (const [index, item] of items.entries()) {
    const answer = reply.items[index];
    const verdict = answer?.key === item.key && readVerdict(item, answer.status, answer.body);
    if (!verdict) break;
    verdicts.push(verdict);
  }
  return verdicts;
}

/** Sends items in one request, and gives their verdicts in order, up to the first item that got none. */
export async function deliver(
  session: Session,
  items: readonly OutboxItem[],
  sentAt: () => Instant,
): Promise<Verdict[]> {
  const [first] = items;
  return first && items.length === 1
    ? [await deliverOne(session, first, sentAt)]
    : deliverBatch(session, items, sentAt);
}
