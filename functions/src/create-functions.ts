import { FUNCTIONS_REGION } from '@chaikha/domain';
import { type GlobalOptions, setGlobalOptions } from 'firebase-functions/options';

import { createAccountFunctions } from './accounts';
import { createAuthFunctions } from './auth';
import { createBillFunctions } from './bills';
import { createBookingFunctions } from './bookings';
import { createCommunityFunctions } from './community';
import type { ServerServices } from './core/services';
import { createMediaFunctions } from './media';
import { createMembershipFunctions } from './memberships';
import { createNotificationFunctions } from './notifications';
import { createRepairFunctions } from './repairs';

export function createFunctions(services: ServerServices, options: Pick<GlobalOptions, 'secrets'> = {}) {
  // A function reads the global options when it is defined, so no module defines one at import.
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB', ...options });

  return {
    ...createAuthFunctions(services),
    ...createAccountFunctions(services),
    ...createMembershipFunctions(),
    ...createMediaFunctions(services),
    ...createBillFunctions(services),
    ...createNotificationFunctions(services),
    ...createBookingFunctions(),
    ...createCommunityFunctions(services),
    ...createRepairFunctions(),
  };
}
