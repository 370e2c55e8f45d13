import { DAY_MS } from '@chaikha/domain';

import {
  createEstate,
  createResidentWithHome,
  getDocument,
  joinHome,
  office,
  waitForDeletion,
  waitForDocument,
} from '../support';
import { expectRefusal } from './support/refusals';

describe('deleteMembership', () => {
  test('removes the membership and the project membership together', async () => {
    const { deleteMembership, membershipId, userId, projectId } = await createResidentWithHome();

    await deleteMembership({ membershipId });

    expect(await getDocument(`memberships/${membershipId}`)).toBeNull();
    expect(await getDocument(`projectMembers/${userId}_${projectId}`)).toBeNull();
  });

  test('keeps the project membership while the user has another unit there', async () => {
    const resident = await createResidentWithHome();
    await joinHome(resident, (await office.createUnit({ projectId: resident.projectId })).id);

    await resident.deleteMembership({ membershipId: resident.membershipId });

    expect(await getDocument(`projectMembers/${resident.userId}_${resident.projectId}`)).not.toBeNull();
  });

  test('succeeds when repeated', async () => {
    const { deleteMembership, membershipId } = await createResidentWithHome();
    await deleteMembership({ membershipId });

    await expect(deleteMembership({ membershipId })).resolves.toBeNull();
  });

  test("refuses a housemate's membership", async () => {
    const resident = await createResidentWithHome();
    const { membershipId } = await createResidentWithHome({ unitId: resident.unitId, role: 'tenant' });

    await expectRefusal(resident.deleteMembership({ membershipId }), 'not_owner');
  });
});

test('applies the consequences when the office ends a membership', async () => {
  const { membershipId, userId, unitId, projectId } = await createResidentWithHome();
  const facility = await office.createFacility({ projectId });
  const booking = await office.createBooking({ facilityId: facility.id, unitId, userId, start: Date.now() + DAY_MS });

  await office.endMembership({ membershipId });

  await waitForDeletion(`projectMembers/${userId}_${projectId}`);
  const changedBooking = await waitForDocument(`bookings/${booking.id}`, ({ status }) => status !== 'approved');
  expect(changedBooking.status).toBe('cancelled');
});

describe('listHomeMembers', () => {
  test("lists only the names and roles of the unit's members, in order of joining", async () => {
    const owner = await createResidentWithHome({ displayName: 'น้ำฝน 🌧️' });
    const tenant = await createResidentWithHome({ unitId: owner.unitId, role: 'tenant', displayName: 'Zoë' });
    await createResidentWithHome({ projectId: owner.projectId });

    const { members } = await tenant.listHomeMembers({ unitId: owner.unitId });

    expect(members).toEqual([
      { displayName: 'น้ำฝน 🌧️', role: 'owner', joinedAt: expect.any(Number), isCurrentUser: false },
      { displayName: 'Zoë', role: 'tenant', joinedAt: expect.any(Number), isCurrentUser: true },
    ]);
  });

  test('refuses a unit of which the caller is not a member', async () => {
    const [resident, { unitId }] = await Promise.all([createResidentWithHome(), createEstate()]);

    await expectRefusal(resident.listHomeMembers({ unitId }), 'not_a_member');
  });
});
