import { z } from 'zod';

import { deviceDescriptionSchema, emailSchema, signInCodeSchema } from './accounts';
import {
  clientIdSchema,
  documentIdSchema,
  isoDateTimeSchema,
  localeSchema,
  MAX_PHOTO_COUNT,
  MAX_TEXT_LENGTH,
} from './fields';
import type { HomeMember } from './homes';
import { MAX_REPORT_INVOICE_COUNT } from './payments';
import { MAX_REPAIR_RATING, REPAIR_CATEGORIES, REPAIR_LOCATIONS } from './repairs';
import { isBlankText } from './text';

export const FUNCTIONS_REGION = 'asia-southeast1';

export const CALLABLE_INPUT_SCHEMAS = {
  requestSignInCode: z.object({ email: emailSchema, locale: localeSchema }),
  verifySignInCode: z.object({ email: emailSchema, signInCode: signInCodeSchema, device: deviceDescriptionSchema }),
  signOutDevice: z.object({ deviceId: documentIdSchema }),
  deleteAccount: z.object({ shouldDeleteContent: z.boolean() }),

  redeemInviteCode: z.object({ inviteCode: z.string().max(64), requestId: clientIdSchema }),
  deleteMembership: z.object({ membershipId: documentIdSchema }),
  listHomeMembers: z.object({ unitId: documentIdSchema }),

  submitPaymentReport: z.object({
    reportId: clientIdSchema,
    unitId: documentIdSchema,
    invoiceIds: z.array(documentIdSchema).min(1).max(MAX_REPORT_INVOICE_COUNT),
    /** In baht. */
    amount: z.number(),
    transferAt: isoDateTimeSchema,
    slipKey: documentIdSchema,
    // The callable client serialises undefined as null.
    previousReportId: documentIdSchema.nullish(),
    /** Set when the resident has answered `slip_already_reported` by sending the slip anyway. */
    isDuplicateConfirmed: z.boolean().nullish(),
  }),

  createBooking: z.object({
    bookingId: clientIdSchema,
    facilityId: documentIdSchema,
    unitId: documentIdSchema,
    start: isoDateTimeSchema,
  }),
  cancelBooking: z.object({ bookingId: documentIdSchema }),

  createRepairRequest: z.object({
    repairId: clientIdSchema,
    unitId: documentIdSchema,
    category: z.enum(REPAIR_CATEGORIES),
    location: z.enum(REPAIR_LOCATIONS),
    description: z
      .string()
      .trim()
      .max(MAX_TEXT_LENGTH)
      .refine((text) => !isBlankText(text)),
    photoKeys: z.array(documentIdSchema).max(MAX_PHOTO_COUNT),
  }),
  cancelRepairRequest: z.object({ repairId: documentIdSchema }),
  rateRepairRequest: z.object({ repairId: documentIdSchema, rating: z.int().min(1).max(MAX_REPAIR_RATING) }),
};

export type CallableName = keyof typeof CALLABLE_INPUT_SCHEMAS;
export type CallableInput<Name extends CallableName> = z.output<(typeof CALLABLE_INPUT_SCHEMAS)[Name]>;

interface CallableOutputs {
  verifySignInCode: { customToken: string };
  redeemInviteCode: { membershipId: string };
  listHomeMembers: { members: HomeMember[] };
  submitPaymentReport: { reportId: string };
  createBooking: { bookingId: string };
  createRepairRequest: { repairId: string };
}

export type CallableOutput<Name extends CallableName> = Name extends keyof CallableOutputs
  ? CallableOutputs[Name]
  : void;
