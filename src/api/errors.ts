import { ERROR_CODE_BY_REASON, type RefusalDetails, type RefusalReason } from '@chaikha/domain';
import { FirebaseError } from 'firebase/app';
import pTimeout from 'p-timeout';

export const REQUEST_TIMEOUT_MS = 20_000;

export type ErrorReason =
  | RefusalReason
  | 'unreachable'
  | 'timeout'
  | 'permission_denied'
  | 'malformed_document'
  | 'photo_unreadable'
  | 'storage_full'
  | 'upload_failed'
  | 'unknown';

/** A failure whose `reason` has a translated message. */
export class AppError extends Error {
  constructor(
    readonly reason: ErrorReason,
    readonly retryAfterSeconds?: number,
  ) {
    super(`The operation failed with reason ${reason}.`);
  }
}

const REASON_BY_FIREBASE_CODE: Record<string, ErrorReason> = {
  'auth/network-request-failed': 'unreachable',
  // The callable client reports a network failure as internal.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  unavailable: 'unreachable',
  'permission-denied': 'permission_denied',
};

function isRefusalDetails(value: unknown): value is RefusalDetails {
  return typeof value === 'object' && value !== null && 'reason' in value && `${value.reason}` in ERROR_CODE_BY_REASON;
}

export function parseRefusal(details: unknown): AppError | null {
  return isRefusalDetails(details) ? new AppError(details.reason, details.retryAfterSeconds) : null;
}

export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof FirebaseError)) return new AppError('unknown');
  const refusal = 'details' in error ? parseRefusal(error.details) : null;
  return refusal ?? new AppError(REASON_BY_FIREBASE_CODE[error.code] ?? 'unknown');
}

export function getErrorReason(error: unknown): ErrorReason | null {
  return error ? convertToAppError(error).reason : null;
}

/** Whether the same request may succeed later. A request that failed this way may also have committed. */
export function isTransientError(error: unknown): boolean {
  return ['unreachable', 'timeout', 'server_busy', 'upload_failed'].includes(convertToAppError(error).reason);
}

/** Rejects with reason `timeout` when `promise` has not settled in time. Offline, a Firestore write never settles. */
export function applyTimeout<Result>(promise: Promise<Result>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<Result> {
  return pTimeout(promise, { milliseconds: timeoutMs, message: new AppError('timeout') });
}
