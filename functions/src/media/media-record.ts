import { OFFICE_MEDIA_KINDS, RESIDENT_MEDIA_KINDS, timestampSchema } from '@chaikha/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { firestore } from '../core/database';

/** The `ownerId` of what staff upload. Uids have 20 characters, so no resident has it. */
export const OFFICE_OWNER_ID = 'office';

export const mediaRecordSchema = z.object({
  id: z.string(),
  /** Null after the uploader has deleted their account. */
  ownerId: z.string().nullable(),
  kind: z.enum([...RESIDENT_MEDIA_KINDS, ...OFFICE_MEDIA_KINDS]),
  projectId: z.string(),
  unitId: z.string().nullish(),
  membershipId: z.string().nullish(),
  recordId: z.string().nullish(),
  contentType: z.string(),
  createdAt: timestampSchema,
});
export type MediaRecord = z.infer<typeof mediaRecordSchema>;

export function getMediaReference(key: string) {
  return firestore.doc(`media/${key}`);
}

/** A deleted key keeps a tombstone, since content that still names it must not come to show someone else's file. */
export function getTombstoneReference(key: string) {
  return firestore.doc(`mediaTombstones/${key}`);
}

export async function hasMatchingMedia(
  transaction: Transaction,
  key: string,
  { ownerId, kind, unitId }: Pick<MediaRecord, 'ownerId' | 'kind' | 'unitId'>,
): Promise<boolean> {
  const record = await transaction.get(getMediaReference(key));
  return record.get('ownerId') === ownerId && record.get('kind') === kind && record.get('unitId') === unitId;
}
