import { OPEN_REPAIR_STATUSES, type RepairRequest, repairRequestSchema } from '@chaikha/domain';

import { type QueryResult, useLiveQuery, usePagedQuery } from '@/api';
import { useHome, useProject, useUnitDocument } from '@/session';

const MAX_OPEN_REPAIR_COUNT = 3;

/** Newest first. The rules hide the requests of a previous occupant. */
export function useRepairs() {
  const { unitId, historyStartAt } = useHome();
  return usePagedQuery({
    scopeId: unitId,
    path: 'repairRequests',
    name: 'all',
    filters: [
      ['unitId', '==', unitId],
      ['createdAt', '>=', new Date(historyStartAt)],
    ],
    orderBy: ['createdAt', 'desc'],
    schema: repairRequestSchema,
    isPersisted: true,
  });
}

/** The newest open requests of the selected unit; none in a project without `isRepairEnabled`. */
export function useOpenRepairs(): QueryResult<RepairRequest[]> {
  const home = useHome();
  const isEnabled = useProject(home).data?.isRepairEnabled;
  const query = useLiveQuery({
    scopeId: home.unitId,
    path: 'repairRequests',
    name: 'open',
    filters: [
      ['unitId', '==', home.unitId],
      ['status', 'in', OPEN_REPAIR_STATUSES],
      ['createdAt', '>=', new Date(home.historyStartAt)],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: MAX_OPEN_REPAIR_COUNT,
    schema: repairRequestSchema,
    isPersisted: true,
  });
  return isEnabled ? query : { ...query, data: [], error: null };
}

export function useRepair(repairId: string) {
  return useUnitDocument('repairRequests', repairId, repairRequestSchema);
}
