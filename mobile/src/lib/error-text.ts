import { ApiError, isNoAnswer } from './http/api-error';
import { t } from './text';

/** What to tell the user about a failed request. */
export function errorText(error: unknown): string {
  if (isNoAnswer(error)) return t('errors.needsConnection');
  return error instanceof ApiError && error.status !== null ? error.message : t('errors.unexpected');
}
