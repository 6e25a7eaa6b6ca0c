import { replayItemSchema, WRITE_SCHEMAS, type Instant, type ScheduleWrite } from '@dock-scheduling/domain';
import type { FastifyBaseLogger } from 'fastify';

import type { Identity } from '../db/database';
import { answerForFailure } from '../http/failures';
import { parseOrRefuse, Refusal, type Answer } from '../refusal';
import type { Services } from '../services';
import { submitWrite } from './write';

function keyOf(item: unknown): string | null {
  const key = (item as { key?: unknown } | null)?.key;
  return typeof key === 'string' ? key : null;
}

/** Applies a phone's backlog in order, each item in a transaction of its own. Gives the reply as JSON text. */
export async function replay(
  services: Services,
  identity: Identity,
  { sentAt, items }: { sentAt: Instant; items: unknown[] },
  log: FastifyBaseLogger,
): Promise<string> {
  const receivedAt = services.now();

  async function answerItem(item: unknown): Promise<Answer> {
    try {
      const { key, scheduleId, action, ...fields } = parseOrRefuse(replayItemSchema, item);
      const write = { action, ...parseOrRefuse<object>(WRITE_SCHEMAS[action], { ...fields, sentAt }) } as ScheduleWrite;
      return await submitWrite(services, { identity, scheduleId, key, write, receivedAt });
    } catch (error) {
      if (error instanceof Refusal && error.code === 'session_expired') throw error;
      return answerForFailure(error, log);
    }
  }

  const results: string[] = [];
  let stopped = false;
  for (const item of items) {
    // Going on after a fault would apply later items before an earlier one.
    const answer: Answer = stopped ? new Refusal('unavailable').toAnswer() : await answerItem(item);
    stopped = answer.status >= 500;
    results.push(`{"key":${JSON.stringify(keyOf(item))},"status":${answer.status},"body":${answer.body}}`);
  }
  return `{"items":[${results.join(',')}]}`;
}
