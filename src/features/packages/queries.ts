import { type Membership, type Package, packageSchema } from '@chaikha/domain';

import { type QueryResult, useLiveQuery, usePagedQuery } from '@/api';
import { useHome, useUnitDocument } from '@/session';

/** Newest first, and never paged: each package's pickup token must be on the phone when it is offline. */
export function useWaitingPackages({ unitId }: Membership): QueryResult<Package[]> {
  return useLiveQuery({
    scopeId: unitId,
    path: 'packages',
    name: 'waiting',
    filters: [
      ['unitId', '==', unitId],
      ['status', '==', 'waiting'],
    ],
    orderBy: ['arrivedAt', 'desc'],
    schema: packageSchema,
    isPersisted: true,
  });
}

export function useCollectedPackages() {
  const { unitId, historyStartAt } = useHome();
  return usePagedQuery({
    scopeId: unitId,
    path: 'packages',
    name: 'collected',
    filters: [
      ['unitId', '==', unitId],
      ['status', '==', 'collected'],
      ['collectedAt', '>=', new Date(historyStartAt)],
    ],
    orderBy: ['collectedAt', 'desc'],
    schema: packageSchema,
    isPersisted: true,
  });
}

export function usePackage(packageId: string) {
  return useUnitDocument('packages', packageId, packageSchema);
}
