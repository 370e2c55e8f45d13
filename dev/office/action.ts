import { documentIdSchema, isoDateTimeSchema, MAX_PHOTO_COUNT } from '@chaikha/domain';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import type { MediaClient } from './media-client';
import { OfficeError } from './office-error';

export interface OfficeContext {
  firestore: Firestore;
  media: MediaClient;
}

/** Defines a staff action. The returned function validates its input with `schema` and rejects with ZodError. */
export function defineAction<Schema extends z.ZodType, Result>(
  schema: Schema,
  handler: (input: z.output<Schema>, context: OfficeContext) => Promise<Result>,
) {
  return async (context: OfficeContext, input: z.input<Schema>) => handler(schema.parse(input), context);
}

/** Throws `not_found` when the document does not exist. */
export function requireDocument(snapshot: DocumentSnapshot): DocumentSnapshot {
  if (!snapshot.exists) throw new OfficeError('not_found', `${snapshot.ref.path} does not exist.`);
  return snapshot;
}

export function parseDocument<Schema extends z.ZodType>(schema: Schema, snapshot: DocumentSnapshot): z.output<Schema> {
  return schema.parse({ ...requireDocument(snapshot).data(), id: snapshot.id });
}

export const newIdSchema = documentIdSchema.default(() => randomUUID());

export const requiredTextSchema = z.string().trim().min(1);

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
