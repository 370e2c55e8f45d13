import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { MediaClient } from './media-client';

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
