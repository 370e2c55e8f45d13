import { vehicleVisitSchema } from '@chaikha/domain';

import { usePagedQuery } from '@/api';
import { useHome, useUnitDocument } from '@/session';

export function useVehicleVisits() {
  const { unitId, historyStartAt } = useHome();
  return usePagedQuery({
    scopeId: unitId,
    path: 'vehicleVisits',
    name: 'all',
    filters: [
      ['unitId', '==', unitId],
      ['entryAt', '>=', new Date(historyStartAt)],
    ],
    orderBy: ['entryAt', 'desc'],
    schema: vehicleVisitSchema,
    isPersisted: true,
  });
}

export function useVehicleVisit(visitId: string) {
  return useUnitDocument('vehicleVisits', visitId, vehicleVisitSchema);
}
