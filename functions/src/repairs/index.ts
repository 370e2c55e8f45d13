import { defineSessionCallable } from '../core/callable';
import { defineWriteTrigger } from '../core/trigger';
import { cancelRepairRequest, createRepairRequest, rateRepairRequest } from './callables';
import { notifyRepairChanges } from './repair-changes';

export function createRepairFunctions() {
  return {
    createRepairRequest: defineSessionCallable('createRepairRequest', createRepairRequest),
    cancelRepairRequest: defineSessionCallable('cancelRepairRequest', cancelRepairRequest),
    rateRepairRequest: defineSessionCallable('rateRepairRequest', rateRepairRequest),
    onRepairRequestWritten: defineWriteTrigger('repairRequests/{repairId}', notifyRepairChanges),
  };
}
