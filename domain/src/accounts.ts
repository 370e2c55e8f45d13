import { z } from 'zod';

import { localeSchema, timestampSchema } from './fields';
import { notificationPreferencesSchema } from './notifications';
import { normalizeTypedText, removeSeparators } from './text';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_RESEND_SECONDS = 30;
export const MAX_DISPLAY_NAME_LENGTH = 60;

export const emailSchema = z
  .string()
  .max(320)
  .transform((text) => normalizeTypedText(text).toLowerCase())
  .pipe(z.email().max(254));

export const signInCodeSchema = z
  .string()
  .max(64)
  .transform(removeSeparators)
  .pipe(z.string().regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH));

/** Collapses whitespace only: Unicode normalisation would alter Thai vowels and emoji sequences. */
export function normalizeDisplayName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export const lockModeSchema = z.enum(['off', 'pin', 'biometric']);
export type LockMode = z.infer<typeof lockModeSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty until the first sign-in has asked for it. */
  displayName: z.string(),
  locale: localeSchema,
  lockMode: lockModeSchema,
  notificationPreferences: notificationPreferencesSchema.optional(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const deviceSchema = z.object({
  id: z.string(),
  userId: z.string(),
  sessionId: z.string(),
  name: z.string(),
  platform: z.string(),
  pushToken: z.string().nullish(),
  lastSeen: timestampSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceDescriptionSchema = z.object({
  installationId: z.string().min(1).max(128),
  name: z.string().min(1).max(100),
  platform: z.string().min(1).max(20),
});
export type DeviceDescription = z.infer<typeof deviceDescriptionSchema>;
