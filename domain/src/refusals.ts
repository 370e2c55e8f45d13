/** Every reason for which the server refuses a request, with the callable error code that carries it. */
export const ERROR_CODE_BY_REASON = {
  invalid_input: 'invalid-argument',
  session_ended: 'unauthenticated',
  not_a_member: 'permission-denied',
  not_owner: 'permission-denied',
  not_found: 'not-found',
  id_conflict: 'already-exists',
  server_busy: 'aborted',

  sign_in_rate_limited: 'resource-exhausted',
  sign_in_code_invalid: 'permission-denied',
  sign_in_code_expired: 'failed-precondition',
  sign_in_attempts_exhausted: 'resource-exhausted',
  mail_unavailable: 'unavailable',

  invite_code_malformed: 'invalid-argument',
  invite_code_not_found: 'not-found',
  invite_code_expired: 'failed-precondition',
  invite_code_used: 'failed-precondition',
  invite_attempts_exhausted: 'resource-exhausted',
  project_not_supported: 'failed-precondition',
  already_a_member: 'already-exists',

  amount_invalid: 'invalid-argument',
  transfer_in_future: 'invalid-argument',
  transfer_too_old: 'invalid-argument',
  invoice_not_found: 'not-found',
  invoice_already_paid: 'failed-precondition',
  invoice_already_reported: 'failed-precondition',
  slip_invalid: 'invalid-argument',
  slip_already_reported: 'already-exists',

  media_type_invalid: 'invalid-argument',
  media_too_large: 'invalid-argument',
  media_quota_exceeded: 'resource-exhausted',
  media_in_use: 'failed-precondition',

  booking_in_past: 'failed-precondition',
  booking_too_far_ahead: 'failed-precondition',
  booking_outside_hours: 'failed-precondition',
  booking_off_grid: 'failed-precondition',
  booking_overlap: 'already-exists',
  booking_limit_reached: 'resource-exhausted',
  booking_not_cancellable: 'failed-precondition',

  repairs_not_enabled: 'failed-precondition',
  repair_quota_exceeded: 'resource-exhausted',
  repair_not_cancellable: 'failed-precondition',
  repair_not_rateable: 'failed-precondition',
} as const;

export type RefusalReason = keyof typeof ERROR_CODE_BY_REASON;

/** The `details` of a callable error, and the JSON body of a media function error. */
export interface RefusalDetails {
  reason: RefusalReason;
  /** Present on `sign_in_rate_limited` and `invite_attempts_exhausted`. */
  retryAfterSeconds?: number;
}
