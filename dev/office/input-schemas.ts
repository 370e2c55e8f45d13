import { documentIdSchema, isoDateTimeSchema, MAX_PHOTO_COUNT } from '@chaikha/domain';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

export const newIdSchema = documentIdSchema.default(() => randomUUID());

export const requiredTextSchema = z.string().trim().min(1, 'Must not be blank.');

/** An ISO 8601 string with an offset, or epoch milliseconds. */
export const timeSchema = z.union([isoDateTimeSchema, z.number()]).transform((time) => new Date(time));

export const timeOrNowSchema = timeSchema.default(() => new Date());

/** Base64 JPEG or PNG files. */
export const photosSchema = z
  .array(z.base64().transform((content) => Buffer.from(content, 'base64')))
  .max(MAX_PHOTO_COUNT)
  .default([]);

/** Marks an estate's existing history, for which no notification is sent. */
export const isImportedSchema = z.boolean().optional();
