import { z } from 'zod';

import { timestampSchema } from './fields';
import { removeSeparators } from './text';

export const INVITE_CODE_LENGTH = 8;

export function normalizeInviteCode(text: string): string {
  return removeSeparators(text).toUpperCase();
}

export const inviteCodeInputSchema = z
  .string()
  .max(64)
  .transform(normalizeInviteCode)
  .pipe(
    z
      .string()
      .regex(/^[A-Z0-9]+$/)
      .length(INVITE_CODE_LENGTH),
  );

export const paymentAccountSchema = z.object({
  payeeName: z.string(),
  bankName: z.string().nullish(),
  accountNumber: z.string().nullish(),
  promptPay: z.object({ type: z.enum(['phone', 'tax_id', 'biller']), id: z.string() }).nullish(),
});
export type PaymentAccount = z.infer<typeof paymentAccountSchema>;

export const projectSchema = z.object({
  id: z.string(),
  name: z.string(),
  enabled: z.boolean(),
  emergencyContacts: z.array(z.object({ label: z.string(), phone: z.string() })).default([]),
  // A malformed account hides Pay; it must not take the emergency contacts with it.
  paymentAccount: paymentAccountSchema.nullish().catch(null),
  isRepairEnabled: z.boolean().nullish(),
});
export type Project = z.infer<typeof projectSchema>;

export const unitSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  label: z.string(),
  /** Reference 1 of a biller PromptPay QR. */
  paymentReference: z.string().nullish(),
});
export type Unit = z.infer<typeof unitSchema>;

export const roleSchema = z.enum(['owner', 'tenant']);
export type Role = z.infer<typeof roleSchema>;

export const membershipSchema = z.object({
  id: z.string(),
  userId: z.string(),
  unitId: z.string(),
  projectId: z.string(),
  role: roleSchema,
  projectName: z.string(),
  unitLabel: z.string(),
  joinedAt: timestampSchema,
  historyStartAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export interface HomeMember {
  displayName: string;
  role: Role;
  joinedAt: number;
  isCurrentUser: boolean;
}

export function getMembershipId(userId: string, unitId: string): string {
  return `${userId}_${unitId}`;
}

export function getProjectMemberId(userId: string, projectId: string): string {
  return `${userId}_${projectId}`;
}
