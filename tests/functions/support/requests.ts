import { sendMediaRequest } from '../../../dev/office/emulator-client';
import { createId, FUNCTIONS_URL, PHOTO_JPEG, type ResidentWithHome } from '../../support';

export function buildDevice() {
  return { installationId: createId(), name: 'Test phone', platform: 'ios' };
}

export function buildRepairInput(unitId: string, overrides = {}) {
  const request = { category: 'plumbing', location: 'home', description: 'The tap leaks' } as const;
  return { repairId: createId(), unitId, photoKeys: [], ...request, ...overrides };
}

/** Returns an input that passes the schema for each callable that requires a session. */
export function buildSessionCallableInputs({ unitId }: ResidentWithHome) {
  const time = new Date().toISOString();
  return {
    signOutDevice: { deviceId: createId() },
    deleteAccount: { shouldDeleteContent: false },
    redeemInviteCode: { inviteCode: 'AAAA0000', requestId: createId() },
    deleteMembership: { membershipId: createId() },
    listHomeMembers: { unitId },
    submitPaymentReport: {
      reportId: createId(),
      unitId,
      invoiceIds: [createId()],
      amount: 1500,
      transferAt: time,
      slipKey: createId(),
      previousReportId: null,
      isDuplicateConfirmed: null,
    },
    createBooking: { bookingId: createId(), facilityId: createId(), unitId, start: time },
    cancelBooking: { bookingId: createId() },
    createRepairRequest: buildRepairInput(unitId),
    cancelRepairRequest: { repairId: createId() },
    rateRepairRequest: { repairId: createId(), rating: 5 },
  };
}

/** Sends a photo with PUT, and no body with any other `method`. Rejects on an error status. */
export function requestMedia(method: string, path: string, idToken: string) {
  return sendMediaRequest(method, `${FUNCTIONS_URL}/media/${path}`, idToken, method === 'PUT' ? PHOTO_JPEG : undefined);
}
