import { ERROR_CODE_BY_REASON, type RefusalDetails, type RefusalReason } from '@chaikha/domain';
import { HttpsError } from 'firebase-functions/https';

/** `message` is for logs and developers; the app shows its own translation of `reason`. */
export function createRefusal(reason: RefusalReason, message: string, details?: Omit<RefusalDetails, 'reason'>) {
  return new HttpsError(ERROR_CODE_BY_REASON[reason], message, { reason, ...details } satisfies RefusalDetails);
}
