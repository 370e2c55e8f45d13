import { deviceSchema, type HomeMember } from '@chaikha/domain';
import { useQuery } from '@tanstack/react-query';

import { type CacheKey, convertToAppError, type QueryResult, useApi, useIsOnline, usePagedQuery } from '@/api';
import { useSession } from '@/session';

export function useDevices() {
  const { userId } = useSession();
  return usePagedQuery({
    scopeId: userId,
    path: 'devices',
    name: 'all',
    filters: [['userId', '==', userId]],
    orderBy: ['lastSeen', 'desc'],
    schema: deviceSchema,
    isPersisted: true,
  });
}

/** Fetched when the caller mounts and after a reconnection: residents cannot listen to each other's memberships. */
export function useHomeMembers(unitId: string): QueryResult<HomeMember[]> {
  const { callFunction } = useApi();
  const isOnline = useIsOnline();
  const { data, error, dataUpdatedAt, isFetching, isFetchedAfterMount, refetch } = useQuery({
    queryKey: [unitId, 'homeMembers', { name: 'all', isPersisted: true }] satisfies CacheKey,
    queryFn: async () => (await callFunction('listHomeMembers', { unitId })).members,
    enabled: isOnline,
  });

  return {
    data,
    error: error && isOnline && !isFetching ? convertToAppError(error) : null,
    isLive: isOnline && isFetchedAfterMount && !error,
    updatedAt: dataUpdatedAt || undefined,
    retry: () => void refetch(),
  };
}
