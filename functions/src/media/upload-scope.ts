import { documentIdSchema, type MediaKind, RESIDENT_MEDIA_KINDS } from '@chaikha/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseRequestData } from '../core/callable';
import { firestore } from '../core/database';
import { createRefusal } from '../core/refusal';
import { OFFICE_OWNER_ID } from './media-record';

const residentParametersSchema = z.object({ kind: z.enum(RESIDENT_MEDIA_KINDS), membershipId: documentIdSchema });

const officeParametersSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('receipt'), unitId: documentIdSchema }),
  z.object({ kind: z.enum(['package', 'vehicle']), unitId: documentIdSchema, recordId: documentIdSchema }),
  z.object({ kind: z.literal('office_chat'), membershipId: documentIdSchema }),
  z.object({ kind: z.literal('room_chat'), projectId: documentIdSchema }),
]);

interface UploadScope {
  kind: MediaKind;
  projectId: string;
  unitId: string | null;
  membershipId: string | null;
  recordId: string | null;
}

const EMPTY_SCOPE = { unitId: null, membershipId: null, recordId: null };

async function getResidentScope(transaction: Transaction, userId: string, query: unknown): Promise<UploadScope> {
  const { kind, membershipId } = parseRequestData(residentParametersSchema, query);
  const membership = await transaction.get(firestore.doc(`memberships/${membershipId}`));
  if (membership.get('userId') !== userId) {
    throw createRefusal('not_a_member', `Membership ${membershipId} is not the caller's.`);
  }
  return {
    ...EMPTY_SCOPE,
    kind,
    membershipId,
    unitId: membership.get('unitId'),
    projectId: membership.get('projectId'),
  };
}

async function getOfficeScope(transaction: Transaction, query: unknown): Promise<UploadScope> {
  async function requireDocument(path: string) {
    const snapshot = await transaction.get(firestore.doc(path));
    if (!snapshot.exists) throw createRefusal('not_found', `${path} does not exist.`);
    return snapshot;
  }

  const scope = { ...EMPTY_SCOPE, ...parseRequestData(officeParametersSchema, query) };
  switch (scope.kind) {
    case 'room_chat':
      await requireDocument(`projects/${scope.projectId}`);
      return scope;
    case 'office_chat': {
      const membership = await requireDocument(`memberships/${scope.membershipId}`);
      return { ...scope, unitId: membership.get('unitId'), projectId: membership.get('projectId') };
    }
    default:
      // The record need not exist yet: its photos are uploaded before it is written.
      return { ...scope, projectId: (await requireDocument(`units/${scope.unitId}`)).get('projectId') };
  }
}

/** Validates an upload's query parameters and resolves them to the home or project that the file belongs to. */
export function getUploadScope(transaction: Transaction, ownerId: string, query: unknown): Promise<UploadScope> {
  return ownerId === OFFICE_OWNER_ID
    ? getOfficeScope(transaction, query)
    : getResidentScope(transaction, ownerId, query);
}
