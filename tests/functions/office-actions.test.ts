import { getContentReportId, HOUR_MS, MINUTE_MS } from '@chaikha/domain';

import {
  createEstate,
  createId,
  createResidentWithHome,
  getDocument,
  office,
  OFFICE_URL,
  PHOTO_BASE64,
  PHOTO_JPEG,
  readJson,
  type ResidentWithHome,
  setDocument,
} from '../support';
import { expectRefusal } from './support/refusals';
import { buildRepairInput } from './support/requests';

let resident: ResidentWithHome;
let projectId: string;
let unitId: string;

beforeAll(async () => {
  ({ projectId, unitId } = await createEstate({ isRepairEnabled: true }));
  resident = await createResidentWithHome({ unitId });
});

describe('packages', () => {
  test('the resident can download the photo of a logged package', async () => {
    const { photoKeys } = await office.logPackage({ unitId, photos: [PHOTO_BASE64] });

    expect(await resident.downloadMedia(photoKeys[0])).toEqual(PHOTO_JPEG);
  });

  test('a photo that is not an image creates no package', async () => {
    const id = createId();
    const photos = [Buffer.from('plain text').toString('base64')];

    await expectRefusal(office.logPackage({ id, unitId, photos }), 'media_type_invalid');
    expect(await getDocument(`packages/${id}`)).toBeNull();
  });

  test('collecting by token marks the package collected and erases the token', async () => {
    const { id, pickupToken } = await office.logPackage({ unitId });

    await office.collectPackage({ pickupToken });

    expect(await getDocument(`packages/${id}`)).toMatchObject({ status: 'collected', pickupToken: null });
  });

  test('a used pickup token stops working', async () => {
    const { pickupToken } = await office.logPackage({ unitId });
    await office.collectPackage({ pickupToken });

    await expectRefusal(office.collectPackage({ pickupToken }), 'pickup_token_invalid');
  });
});

test('a vehicle exits only once', async () => {
  const { id: visitId } = await office.logVehicleEntry({ unitId });
  await office.logVehicleExit({ visitId });

  await expectRefusal(office.logVehicleExit({ visitId }), 'vehicle_already_exited');
});

describe('bookings', () => {
  const start = Date.now() + 24 * HOUR_MS;

  async function createHourBooking(status: 'pending' | 'approved') {
    const { id: facilityId } = await office.createFacility({ projectId, slotMinutes: 60 });
    const { id: bookingId } = await office.createBooking({ facilityId, unitId, start, status });
    return { facilityId, bookingId };
  }

  test('a rejected booking cannot be approved', async () => {
    const { bookingId } = await createHourBooking('pending');
    await office.rejectBooking({ bookingId });

    await expectRefusal(office.approveBooking({ bookingId }), 'already_decided');
  });

  test('staff cannot book over another booking', async () => {
    const { facilityId } = await createHourBooking('approved');

    await expectRefusal(office.createBooking({ facilityId, unitId, start: start + 30 * MINUTE_MS }), 'booking_overlap');
  });

  test('staff can book from the moment another booking ends', async () => {
    const { facilityId } = await createHourBooking('approved');

    const { id } = await office.createBooking({ facilityId, unitId, start: start + HOUR_MS });

    expect(await getDocument(`bookings/${id}`)).toMatchObject({ status: 'approved', userId: null });
  });
});

describe('repairs', () => {
  test('a status change appends its timeline entry', async () => {
    const { repairId } = await resident.createRepairRequest(buildRepairInput(unitId));

    await office.setRepairStatus({ repairId, status: 'declined', declineReason: 'Private appliance' });

    expect(await getDocument(`repairRequests/${repairId}`)).toMatchObject({
      status: 'declined',
      timeline: [{ status: 'submitted' }, { status: 'declined', declineReason: 'Private appliance' }],
    });
  });

  test('a finished repair cannot be reopened', async () => {
    const { repairId } = await resident.createRepairRequest(buildRepairInput(unitId));
    await office.setRepairStatus({ repairId, status: 'done' });

    await expectRefusal(office.setRepairStatus({ repairId, status: 'in_progress' }), 'transition_invalid');
  });
});

describe('community', () => {
  test('a message needs text or a photo', async () => {
    await expectRefusal(office.sendOfficeMessage({ membershipId: resident.membershipId, text: ' ' }), 'invalid_input');
  });

  test('hiding a message marks its reports reviewed', async () => {
    const { id: targetId, chatId } = await office.sendRoomMessage({ projectId, text: 'Hello' });
    const target = { projectId, targetType: 'message', targetId } as const;
    const reportPath = `contentReports/${getContentReportId('message', targetId, resident.userId)}`;
    await setDocument(reportPath, { ...target, reporterId: resident.userId, reason: 'Spam', createdAt: new Date() });

    await office.hideContent(target);

    expect(await getDocument(`chats/${chatId}/messages/${targetId}`)).toMatchObject({ hidden: true });
    expect(await getDocument(reportPath)).toHaveProperty('reviewedAt');
  });
});

test('the server refuses an action whose body is not JSON', async () => {
  const response = await fetch(`${OFFICE_URL}/api/createProject`, { method: 'POST', body: '{}' });

  await expectRefusal(readJson(response), 'invalid_input');
});
