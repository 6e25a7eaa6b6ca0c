import { describeIssues, ERRORS, type ErrorCode } from '@dock-scheduling/domain';
import type { z } from 'zod';

/** A reply that is ready to send. The body is JSON text, so a stored verdict is repeated to the letter. */
export interface Answer {
  status: number;
  body: string;
}

/** An expected "no", as opposed to a fault. It reaches the client as `{code, message}`. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code].message,
  ) {
    super(message);
  }

  toAnswer(extra?: object): Answer {
    return {
      status: ERRORS[this.code].status,
      body: JSON.stringify({ code: this.code, message: this.message, ...extra }),
    };
  }
}

export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal('invalid_input', describeIssues(parsed.error.issues));
  return parsed.data;
}

/** For look-ups under row-level security, where another company's row is simply absent. */
export function found<T>(row: T | undefined, message?: string): T {
  if (row === undefined) throw new Refusal('not_found', message);
  return row;
}

/** A mistake in a command or in the set-up. Its message alone tells the user what to do. */
export class UsageError extends Error {}
