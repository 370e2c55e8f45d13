import { type Membership, membershipSchema, projectSchema, userSchema } from '@chaikha/domain';
import { doc, updateDoc } from 'firebase/firestore';
import type { z } from 'zod';

import { applyTimeout, type QueryResult, type Row, useApi, useLiveDocument, useLiveQuery } from '@/api';

import { useHome, useSession } from './contexts';

export function useUser(userId: string) {
  return useLiveDocument({ scopeId: userId, path: 'users', id: userId, schema: userSchema, isPersisted: true });
}

export function useMemberships(userId: string) {
  return useLiveQuery({
    scopeId: userId,
    path: 'memberships',
    name: 'all',
    filters: [['userId', '==', userId]],
    schema: membershipSchema,
    isPersisted: true,
  });
}

export function useProject({ projectId }: Membership) {
  return useLiveDocument({
    scopeId: projectId,
    path: 'projects',
    id: projectId,
    schema: projectSchema,
    isPersisted: true,
  });
}

/** Returns the function that writes fields of the signed-in user's document. Field names may be dotted paths. */
export function useUserUpdater() {
  const { firestore } = useApi();
  const { userId } = useSession();
  return (fields: Record<string, unknown>) => applyTimeout(updateDoc(doc(firestore, 'users', userId), fields));
}

/** A document of another of the user's homes counts as missing, so that it never shows under the wrong name. */
function useScopedDocument<Field extends 'unitId' | 'projectId', Item extends Row & Record<Field, string>>(
  scopeField: Field,
  definition: { path: string; id: string; schema: z.ZodType<Item> },
): QueryResult<Item | null> {
  const scopeId: string = useHome()[scopeField];
  const query = useLiveDocument({ ...definition, scopeId });
  return query.data && query.data[scopeField] !== scopeId ? { ...query, data: null } : query;
}

/** Listens to a document of the selected home's unit. */
export function useUnitDocument<Item extends Row & { unitId: string }>(
  path: string,
  id: string,
  schema: z.ZodType<Item>,
) {
  return useScopedDocument('unitId', { path, id, schema });
}

/** Listens to a document of the selected home's project. */
export function useProjectDocument<Item extends Row & { projectId: string }>(
  path: string,
  id: string,
  schema: z.ZodType<Item>,
) {
  return useScopedDocument('projectId', { path, id, schema });
}
