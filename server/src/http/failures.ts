import type { FastifyBaseLogger, FastifyError } from 'fastify';

import { DatabaseUnavailable } from '../db/database';
import { Refusal, type Answer } from '../refusal';

/** Turns whatever was thrown into `{code, message}`. Faults are logged, and their details stay on the server. */
export function answerForFailure(error: unknown, log: FastifyBaseLogger): Answer {
  if (error instanceof Refusal) return error.toAnswer();
  if (error instanceof DatabaseUnavailable) {
    log.warn(error.message);
    return new Refusal('unavailable').toAnswer();
  }
  const { statusCode = 500, message, stack } = error as FastifyError;
  if (statusCode === 413) return new Refusal('too_large').toAnswer();
  if (statusCode < 500) return new Refusal('invalid_input', message).toAnswer();
  // Only the stack: a database error's other fields can quote the row that it refused.
  log.error({ stack }, 'A request failed');
  return new Refusal('server_error').toAnswer();
}
