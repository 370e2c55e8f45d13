import { z } from 'zod';

export const MAX_TEXT_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 4;

/** Any id that Firestore accepts as one path segment. */
export const documentIdSchema = z
  .string()
  .min(1)
  .max(200)
  .refine((id) => !/[/\p{Cc}\p{Cs}]|^\.\.?$|^__.*__$/u.test(id));

/** An id that the app generates for a new document or file, so that a retry is idempotent. */
export const clientIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);

/** A Firestore Timestamp of either SDK, parsed to whole epoch milliseconds so that documents are plain JSON. */
export const timestampSchema = z
  .custom<{ toMillis(): number }>((value) => typeof value === 'object' && value !== null && 'toMillis' in value)
  .transform((timestamp) => Math.floor(timestamp.toMillis()));

export const isoDateTimeSchema = z.iso.datetime({ offset: true });

/** A Bangkok calendar date, `YYYY-MM-DD`. */
export const dateKeySchema = z.iso.date();

export const photoKeysSchema = z
  .array(z.string())
  .nullish()
  .transform((photoKeys) => photoKeys ?? []);

export const localeSchema = z.enum(['th', 'en']);
export type Locale = z.infer<typeof localeSchema>;
