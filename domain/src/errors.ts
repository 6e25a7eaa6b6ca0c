/** Each error code with its HTTP status and default message. The spec's messages stay word for word. */
export const ERRORS = {
  invalid_input: { status: 400, message: 'Invalid input' },
  invalid_credentials: { status: 401, message: 'Invalid credentials' },
  session_expired: { status: 401, message: 'Your session has expired. Sign in again.' },
  forbidden: { status: 403, message: 'Your role may not do this' },
  not_found: { status: 404, message: 'Not found' },
  unknown_account: {
    status: 404,
    message: 'No active account has this e-mail. Contact your company administrator.',
  },
  stale_write: { status: 409, message: 'Updated by someone else – reloaded' },
  too_large: { status: 413, message: 'The request is too large' },
  invalid_step: { status: 422, message: 'Invalid step' },
  bay_required: { status: 422, message: 'Assign a dock or parking space before unloading' },
  dock_taken: { status: 422, message: 'Another truck holds this dock' },
  bay_inactive: { status: 422, message: 'This dock or space has been deactivated' },
  earlier_change_refused: { status: 422, message: 'An earlier change to this delivery was not applied' },
  key_reused: { status: 422, message: 'This idempotency key was used for a different change' },
  duplicate_ticket: { status: 422, message: 'Another schedule has this ticket code' },
  duplicate_bay: { status: 422, message: 'Another dock or space at this location has this name' },
  photo_limit: { status: 422, message: 'A schedule holds at most 20 photos' },
  not_a_photo: { status: 422, message: 'The file is not a JPEG, PNG or WebP photo' },
  too_many_requests: { status: 429, message: 'Too many attempts. Wait a moment and try again.' },
  server_error: { status: 500, message: 'The server failed. Try again.' },
  unavailable: { status: 503, message: 'The server is unavailable. Try again.' },
} as const;

export type ErrorCode = keyof typeof ERRORS;

export const ERROR_CODES = Object.keys(ERRORS) as [ErrorCode, ...ErrorCode[]];

export const TICKET_NOT_FOUND = 'Ticket not found at this location';
export const PHOTO_TOO_LARGE = 'A photo may be at most 10 MB';
