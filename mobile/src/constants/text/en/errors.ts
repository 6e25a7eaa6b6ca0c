import { ERROR_CODES, ERRORS, type ErrorCode } from '@dock-scheduling/domain';

/** In English, the server's own words. */
const refusals = Object.fromEntries(ERROR_CODES.map((code) => [code, ERRORS[code].message])) as Record<
  ErrorCode,
  string
>;

export const errors = {
  ...refusals,
  needsConnection: 'This needs a connection. Try again when you have a signal.',
  notSaved: 'Not saved: this phone could not store the change. Free some space and try again.',
  unexpected: 'Something went wrong. Try again.',
} as const;
