import { ERROR_CODES, historyEventSchema, STEPS, type Base, type HistoryEvent } from '@dock-scheduling/domain';
import { z } from 'zod';

import type { Refusal } from '../http/api-error';
import { tapSchema } from '../sync/server-clock';

const instant = z.iso.datetime();

export const outboxItemSchema = z.object({
  /** The idempotency key. */
  key: z.guid(),
  seq: z.number(),
  scheduleId: z.guid(),
  locationId: z.guid(),
  plate: z.string(),
  supplierName: z.string(),
  change: z.discriminatedUnion('action', [
    z.object({ action: z.literal('transition'), step: z.enum(STEPS) }),
    z.object({ action: z.literal('bay'), bayId: z.guid(), bayCode: z.string() }),
    z.object({ action: z.literal('notes'), body: z.string() }),
  ]),
  /** Null for a note, which builds on nothing. */
  base: z.union([z.object({ expectedUpdatedAt: instant }), z.object({ after: z.guid() })]).nullable(),
  /** The bay that the user saw on the schedule. */
  seenBayId: z.guid().nullable(),
  ...tapSchema.shape,
  /** The server's verdict. It is the one thing that is ever added to a stored item, and it is never sent. */
  refusal: z
    .object({ code: z.enum(ERROR_CODES), message: z.string(), byOthers: z.array(historyEventSchema) })
    .optional(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export type Draft = Omit<OutboxItem, 'key' | 'seq' | 'refusal'>;

const CHANGES_SHOWN = 10;

export function parentKey({ base }: Pick<OutboxItem, 'base'>): string | undefined {
  return base && 'after' in base ? base.after : undefined;
}

/** The bay that this change puts a truck in. */
export function bayTaken({ change, seenBayId }: OutboxItem): string | null {
  if (change.action === 'bay') return change.bayId;
  return change.action === 'transition' && change.step === 'arrived' ? seenBayId : null;
}

/** The fields of the item's own route, `sentAt` aside. They are the same on every attempt. */
export function wireFields({ change, base, tappedAt }: OutboxItem): object {
  const common = { ...base, occurredAt: tappedAt };
  if (change.action === 'transition') return { step: change.step, ...common };
  return change.action === 'bay' ? { bayId: change.bayId, ...common } : { body: change.body, ...common };
}

function changesSince(base: Base, history: readonly HistoryEvent[]): HistoryEvent[] {
  const changes = history.filter(({ type }) => type !== 'note_added' && type !== 'photo_added');
  if ('expectedUpdatedAt' in base) return changes.filter(({ recordedAt }) => recordedAt > base.expectedUpdatedAt);
  const own = changes.map(({ changeKey }) => changeKey).lastIndexOf(base.after);
  return own < 0 ? [] : changes.slice(own + 1);
}

export function refusalOf(item: OutboxItem, { code, message, schedule }: Refusal): OutboxItem['refusal'] {
  const byOthers = item.base && schedule ? changesSince(item.base, schedule.history) : [];
  return { code, message, byOthers: byOthers.slice(-CHANGES_SHOWN) };
}
