/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_code: 401,
  invalid_signature: 401,
  owner_role_required: 403,
  own_turf: 403,
  turf_suspended: 403,
  deletion_pending: 403,
  not_found: 404,
  slot_taken: 409,
  id_conflict: 409,
  hold_ended: 409,
  already_paid: 409,
  not_confirmed: 409,
  move_pending: 409,
  already_reviewed: 409,
  turf_has_bookings: 409,
  too_large: 413,
  invalid_fields: 422,
  sport_not_offered: 422,
  pitch_not_offered: 422,
  slot_started: 422,
  too_long: 422,
  too_far_ahead: 422,
  outside_hours: 422,
  too_many_holds: 422,
  deadline_passed: 422,
  not_completed: 422,
  too_many_alerts: 422,
  slot_free: 422,
  too_many_turfs: 422,
  too_many_photos: 422,
  unsupported_photo: 422,
  rate_limited: 429,
  too_many_unpaid_holds: 429,
  internal_error: 500,
  gateway_unavailable: 503,
  sms_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Maps a field's dotted path to a sentence that the app shows beside that field. */
export type FieldErrors = Record<string, string>;

export interface ErrorDetails {
  fields?: FieldErrors;
  retryAfterSeconds?: number;
}

export interface ErrorBody {
  /** `message` is for developers. The app selects its own text by `code`. */
  error: {code: ErrorCode; message: string} & ErrorDetails;
}
