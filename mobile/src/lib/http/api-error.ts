import { ERRORS, errorBodySchema, type ErrorCode, type ScheduleDetail } from '@dock-scheduling/domain';

export type ApiErrorCode = ErrorCode | 'unreachable' | 'timeout' | 'signed_out';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    /** Null when our API did not answer. */
    readonly status: number | null = null,
    message: string = code,
    readonly schedule?: ScheduleDetail,
  ) {
    super(message);
  }
}

export type Refusal = ApiError & { code: ErrorCode; status: number };

const REFUSING_STATUSES = [400, 403, 404, 409, 413, 422];

/** A newer server may know codes and history entries that this release does not. Its refusal still counts. */
const lenientErrorSchema = errorBodySchema.extend({
  code: errorBodySchema.shape.code.catch('server_error'),
  schedule: errorBodySchema.shape.schedule.catch(undefined),
});

export function errorFromReply(status: number, body: unknown): ApiError {
  const error = lenientErrorSchema.safeParse(body).data;
  return new ApiError(
    error?.code ?? 'server_error',
    status,
    error?.message ?? ERRORS.server_error.message,
    error?.schedule,
  );
}

export function isNoAnswer(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'unreachable' || error.code === 'timeout');
}

/** The server has judged the request, so sending it again would change nothing. */
export function isRefusal(error: unknown): error is Refusal {
  return error instanceof ApiError && error.status !== null && REFUSING_STATUSES.includes(error.status);
}
