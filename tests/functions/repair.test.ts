import { DAY_MS, repairRequestSchema } from '@chaikha/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { createId } from '../support/ids';
import { PHOTO_JPEG } from '../support/images';
import { captureChange, findDocuments, readDocument, removeDocument, writeDocument } from './support/documents';
import { runTrigger } from './support/handlers';
import { addMembership, createMember, type Member } from './support/members';
import { listNotifications } from './support/records';
import { expectRefusal } from './support/refusals';
import { buildRepairInput } from './support/requests';

async function requestRepair(member: Member, input = {}) {
  const { repairId } = await member.callFunction('createRepairRequest', buildRepairInput(member.unitId, input));
  const path = `repairRequests/${repairId}`;
  const setStatus = (status: string) =>
    writeDocument(path, { status, timeline: FieldValue.arrayUnion({ status, changedAt: new Date() }) });
  return { member, repairId, path, setStatus };
}

describe('createRepairRequest', () => {
  test('creates a submitted request that the app can parse', async () => {
    const member = await createMember();
    const photoKeys = [await member.uploadMedia('repair', PHOTO_JPEG)];

    const { repairId, path } = await requestRepair(member, { photoKeys });

    expect(repairRequestSchema.parse({ ...(await readDocument(path)), id: repairId })).toMatchObject({
      userId: member.userId,
      projectId: member.projectId,
      photoKeys,
      status: 'submitted',
      timeline: [{ status: 'submitted' }],
    });
  });

  test("a retry keeps the one request and the office's change", async () => {
    const { member, repairId, setStatus } = await requestRepair(await createMember());
    await setStatus('in_progress');

    await requestRepair(member, { repairId });

    expect(await findDocuments('repairRequests', 'unitId', member.unitId)).toMatchObject([{ status: 'in_progress' }]);
  });

  test("another user's repairId is a conflict", async () => {
    const { member, repairId } = await requestRepair(await createMember());

    await expectRefusal(requestRepair(await createMember(member), { repairId }), 'id_conflict');
  });

  test('refuses a project that has not enabled repairs', async () => {
    const member = await createMember();
    await writeDocument(`projects/${member.projectId}`, { isRepairEnabled: FieldValue.delete() });

    await expectRefusal(requestRepair(member), 'repairs_not_enabled');
  });

  test.each([
    [{ unitId: 'other' }, 'not_a_member'],
    [{ description: ' \u200b ' }, 'invalid_input'],
    [{ photoKeys: ['a', 'b', 'c', 'd', 'e'] }, 'invalid_input'],
    [{ photoKeys: ['missing'] }, 'not_owner'],
  ])('input with %j is %s', async (input, reason) => {
    await expectRefusal(requestRepair(await createMember(), input), reason);
  });

  test.each([{ ownerId: 'other' }, { kind: 'slip' }, { unitId: 'other' }])(
    'refuses a photo with %j',
    async (fields) => {
      const member = await createMember();
      const photoKeys = [await member.uploadMedia('repair', PHOTO_JPEG, fields)];

      await expectRefusal(requestRepair(member, { photoKeys }), 'not_owner');
    },
  );
});

describe('the daily quota', () => {
  async function createMemberWithRequestCount(count: number, expiresAt = new Date(Date.now() + DAY_MS)) {
    const member = await createMember();
    await writeDocument(`repairCounters/${member.userId}`, { count, expiresAt });
    return member;
  }

  test('accepts the twentieth request of a day and refuses the next', async () => {
    const member = await createMemberWithRequestCount(19);

    await requestRepair(member);

    await expectRefusal(requestRepair(member), 'repair_quota_exceeded');
  });

  test('does not count a retry', async () => {
    const { member, repairId } = await requestRepair(await createMemberWithRequestCount(19));

    await expect(requestRepair(member, { repairId })).resolves.toMatchObject({ repairId });
  });

  test('starts again the next day', async () => {
    const member = await createMemberWithRequestCount(20, new Date(Date.now() - 1));

    await expect(requestRepair(member)).resolves.toHaveProperty('repairId');
  });
});

describe('cancelling and rating', () => {
  test('a repeated cancellation adds one timeline entry', async () => {
    const { member, repairId, path } = await requestRepair(await createMember());

    await member.callFunction('cancelRepairRequest', { repairId });
    await member.callFunction('cancelRepairRequest', { repairId });

    expect(await readDocument(path)).toMatchObject({
      status: 'cancelled',
      timeline: [{ status: 'submitted' }, { status: 'cancelled' }],
    });
  });

  test('stores the rating of a done request', async () => {
    const { member, repairId, path, setStatus } = await requestRepair(await createMember());
    await setStatus('done');

    await member.callFunction('rateRepairRequest', { repairId, rating: 4 });

    expect(await readDocument(path)).toMatchObject({ rating: 4 });
  });

  describe.each([
    ['cancelRepairRequest', 'repair_not_cancellable'],
    ['rateRepairRequest', 'repair_not_rateable'],
  ])('%s', (name, statusReason) => {
    test('refuses a scheduled request', async () => {
      const { member, repairId, setStatus } = await requestRepair(await createMember());
      await setStatus('scheduled');

      await expectRefusal(member.callFunction(name, { repairId, rating: 4 }), statusReason);
    });

    test('refuses a housemate', async () => {
      const { member, repairId } = await requestRepair(await createMember());

      await expectRefusal((await createMember(member)).callFunction(name, { repairId, rating: 4 }), 'not_owner');
    });

    test('refuses a requester who has left', async () => {
      const { member, repairId } = await requestRepair(await createMember());
      await removeDocument(`memberships/${member.membershipId}`);

      await expectRefusal(member.callFunction(name, { repairId, rating: 4 }), 'not_a_member');
    });

    test('refuses a missing request', async () => {
      await expectRefusal((await createMember()).callFunction(name, { repairId: 'missing', rating: 4 }), 'not_found');
    });
  });
});

describe('onRepairRequestWritten', () => {
  test('notifies each timeline entry once, with the events repeated and out of order', async () => {
    const { repairId, setStatus } = await requestRepair(await createMember());
    const events = [];
    for (const status of ['scheduled', 'in_progress', 'scheduled', 'done']) events.unshift(await setStatus(status));

    for (const event of [...events, ...events]) await runTrigger('onRepairRequestWritten', event);

    expect((await listNotifications(repairId)).map((notification) => notification.eventType)).toEqual([
      'repair_done',
      'repair_in_progress',
      'repair_scheduled',
      'repair_scheduled',
    ]);
  });

  test("the resident's own cancellation notifies nobody", async () => {
    const { member, repairId, path } = await requestRepair(await createMember());
    const cancellation = await captureChange(path, () => member.callFunction('cancelRepairRequest', { repairId }));

    await runTrigger('onRepairRequestWritten', cancellation);

    expect(await listNotifications(repairId)).toEqual([]);
  });

  test('a change to an imported request notifies nobody', async () => {
    const { repairId, path, setStatus } = await requestRepair(await createMember());
    await writeDocument(path, { isImported: true });

    await runTrigger('onRepairRequestWritten', await setStatus('done'));

    expect(await listNotifications(repairId)).toEqual([]);
  });

  test('an occupant who moved in after the request is not notified', async () => {
    const { member, repairId, setStatus } = await requestRepair(await createMember());
    await addMembership(createId(), member, new Date(Date.now() + DAY_MS));

    await runTrigger('onRepairRequestWritten', await setStatus('declined'));

    expect(await listNotifications(repairId)).toMatchObject([
      { userId: member.userId, eventType: 'repair_declined', title: 'The tap leaks' },
    ]);
  });
});
