import {
  DAY_MS,
  documentIdSchema,
  INVITE_CODE_LENGTH,
  inviteCodeInputSchema,
  paymentAccountSchema,
  roleSchema,
} from '@chaikha/domain';
import { randomInt } from 'node:crypto';
import { z } from 'zod';

import { defineAction } from '../action';
import { requireDocument } from '../documents';
import { newIdSchema, requiredTextSchema, timeSchema } from '../input-schemas';

// Without 0, O, 1, I and L, which residents misread on a printed letter.
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_CODE_LIFETIME_MS = 14 * DAY_MS;

const projectSettingsSchema = z
  .object({
    enabled: z.boolean(),
    emergencyContacts: z.array(z.object({ label: requiredTextSchema, phone: requiredTextSchema })),
    paymentAccount: paymentAccountSchema.nullable(),
    isRepairEnabled: z.boolean(),
  })
  .partial();

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

export const createProject = defineAction(
  projectSettingsSchema.extend({ id: newIdSchema, name: requiredTextSchema.default('Suan Rim Nam') }),
  async ({ id, enabled = true, emergencyContacts = [], ...project }, { firestore }) => {
    await firestore.doc(`projects/${id}`).create({ ...project, enabled, emergencyContacts, currency: 'THB' });
    return { id };
  },
);

export const updateProject = defineAction(
  projectSettingsSchema.extend({ projectId: documentIdSchema }),
  async ({ projectId, ...settings }, { firestore }) => {
    await firestore.doc(`projects/${projectId}`).update(settings);
  },
);

export const createUnit = defineAction(
  z.object({
    id: newIdSchema,
    projectId: documentIdSchema,
    label: requiredTextSchema.default('A-1203'),
    paymentReference: requiredTextSchema.optional(),
  }),
  async ({ id, ...unit }, { firestore }) => {
    await firestore.doc(`units/${id}`).create(unit);
    return { id };
  },
);

export const issueInviteCode = defineAction(
  z.object({
    unitId: documentIdSchema,
    code: inviteCodeInputSchema.default(generateInviteCode),
    role: roleSchema.default('owner'),
    expiresAt: timeSchema.default(() => new Date(Date.now() + INVITE_CODE_LIFETIME_MS)),
    moveInAt: timeSchema.optional(),
  }),
  async (inviteCode, { firestore }) => {
    await firestore.doc(`inviteCodes/${inviteCode.code}`).create(inviteCode);
    return { code: inviteCode.code };
  },
);

export const endMembership = defineAction(
  z.object({ membershipId: documentIdSchema }),
  async ({ membershipId }, { firestore }) => {
    const membership = requireDocument(await firestore.doc(`memberships/${membershipId}`).get());
    await membership.ref.delete();
  },
);
