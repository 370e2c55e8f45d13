import { deviceDescriptionSchema, emailSchema, localeSchema, MAX_DISPLAY_NAME_LENGTH } from '@chaikha/domain';
import { z } from 'zod';

import { createSession, createSessionToken } from '../../functions/src/auth/sessions';
import { parseRequestData, runRequestTransaction } from '../../functions/src/core/callable';
import { firestore } from '../../functions/src/core/database';

const inputSchema = z.object({
  email: emailSchema,
  displayName: z.string().max(MAX_DISPLAY_NAME_LENGTH).nullish(),
  locale: localeSchema.nullish(),
  device: deviceDescriptionSchema,
});

/** Signs in as any address without a code. `locale` applies to a new account only. */
export async function signInForDevelopment(data: unknown) {
  const { email, displayName, locale, device } = parseRequestData(inputSchema, data);
  const caller = await runRequestTransaction((transaction) =>
    createSession(transaction, { email, locale: locale ?? 'en', device }),
  );
  if (displayName) await firestore.doc(`users/${caller.userId}`).update({ displayName });
  return { customToken: await createSessionToken(caller), userId: caller.userId };
}
