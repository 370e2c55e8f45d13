import { DAY_MS, MINUTE_MS } from '@chaikha/domain';
import { randomInt } from 'node:crypto';

import {
  createEstate,
  createId,
  createResidentWithHome,
  deleteDocument,
  getDocument,
  listDocuments,
  office,
  type Resident,
  signInResident,
  updateDocument,
} from '../support';
import { expectRefusal } from './support/refusals';

// The office's generated codes contain no zero.
const UNKNOWN_CODE = '00000000';

async function createResidentWithInvite({ enabled = true, ...invite } = {}) {
  const [resident, estate] = await Promise.all([
    signInResident(),
    createEstate({ name: 'Baan Suan', unitLabel: 'C-12', enabled }),
  ]);
  const { code } = await office.issueInviteCode({ unitId: estate.unitId, ...invite });
  return { resident, code, ...estate };
}

function redeemCode(resident: Resident, inviteCode: string, requestId = createId()) {
  return resident.redeemInviteCode({ inviteCode, requestId });
}

async function failAttempts(resident: Resident, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await expectRefusal(redeemCode(resident, UNKNOWN_CODE), 'invite_code_not_found');
  }
}

describe('joining', () => {
  test("creates the membership with the code's role and the home's names", async () => {
    const { resident, code, unitId, projectId } = await createResidentWithInvite({ role: 'tenant' });

    const { membershipId } = await redeemCode(resident, code);

    expect(await resident.getDocument(`memberships/${membershipId}`)).toMatchObject({
      id: `${resident.userId}_${unitId}`,
      userId: resident.userId,
      unitId,
      projectId,
      role: 'tenant',
      projectName: 'Baan Suan',
      unitLabel: 'C-12',
    });
  });

  test('gives access to the project', async () => {
    const { resident, code, projectId } = await createResidentWithInvite();

    await redeemCode(resident, code);

    expect(await resident.getDocument(`projects/${projectId}`)).toMatchObject({ name: 'Baan Suan' });
  });

  test('marks the code used', async () => {
    const { resident, code } = await createResidentWithInvite();

    await redeemCode(resident, code);

    expect(await getDocument(`inviteCodes/${code}`)).toMatchObject({ usedBy: resident.userId });
  });

  test('accepts a code typed in lower case with separators and Thai digits', async () => {
    const digits = String(randomInt(10_000, 100_000));
    const { resident, unitId } = await createResidentWithInvite({ code: `K7M${digits}` });

    const { membershipId } = await redeemCode(resident, ` k๗m-${digits}\n`);

    expect(membershipId).toBe(`${resident.userId}_${unitId}`);
  });

  test('starts the history at an earlier move-in time', async () => {
    const moveInAt = Date.now() - 30 * DAY_MS;
    const { resident, code } = await createResidentWithInvite({ moveInAt });

    const { membershipId } = await redeemCode(resident, code);

    expect((await getDocument(`memberships/${membershipId}`))!.historyStartAt.toMillis()).toBe(moveInAt);
  });

  test.each([
    ['no move-in time', undefined],
    ['a later move-in time', Date.now() + DAY_MS],
  ])('starts the history at the join time for a code with %s', async (_description, moveInAt) => {
    const { resident, code } = await createResidentWithInvite({ moveInAt });

    const { membershipId } = await redeemCode(resident, code);

    const membership = await getDocument(`memberships/${membershipId}`);
    expect(membership!.historyStartAt).toEqual(membership!.joinedAt);
  });

  test('succeeds when the same request is repeated', async () => {
    const { resident, code } = await createResidentWithInvite();
    const result = await redeemCode(resident, code, 'request');

    await expect(redeemCode(resident, code, 'request')).resolves.toEqual(result);
  });

  test('creates one membership when two users submit one code at once', async () => {
    const { resident, code, unitId } = await createResidentWithInvite();
    const otherResident = await signInResident();

    const results = await Promise.allSettled([redeemCode(resident, code), redeemCode(otherResident, code)]);

    expect(await listDocuments('memberships', { unitId })).toHaveLength(1);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { details: { reason: 'invite_code_used' } } },
    ]);
  });
});

describe('refusals', () => {
  test('refuses an expired code', async () => {
    const { resident, code } = await createResidentWithInvite({ expiresAt: Date.now() - MINUTE_MS });

    await expectRefusal(redeemCode(resident, code), 'invite_code_expired');
  });

  test('refuses a code that another user has used, even with the same request id', async () => {
    const { resident, code } = await createResidentWithInvite();
    await redeemCode(await signInResident(), code, 'request');

    await expectRefusal(redeemCode(resident, code, 'request'), 'invite_code_used');
  });

  test('refuses its own user a second use', async () => {
    const { resident, code } = await createResidentWithInvite();
    await redeemCode(resident, code);

    await expectRefusal(redeemCode(resident, code), 'invite_code_used');
  });

  test('does not restore an ended membership when the request is repeated', async () => {
    const { resident, code } = await createResidentWithInvite();
    await office.endMembership(await redeemCode(resident, code, 'request'));

    await expectRefusal(redeemCode(resident, code, 'request'), 'invite_code_used');
  });

  test('refuses a code of a project that is not enabled', async () => {
    const { resident, code } = await createResidentWithInvite({ enabled: false });

    await expectRefusal(redeemCode(resident, code), 'project_not_supported');
  });

  test('refuses a code whose unit does not exist', async () => {
    const { resident, code, unitId } = await createResidentWithInvite();
    await deleteDocument(`units/${unitId}`);

    await expectRefusal(redeemCode(resident, code), 'project_not_supported');
  });

  test.each([{ role: 'Owner' }, { expiresAt: '2099-01-15' }, { unitId: 'A/1203' }])(
    'does not find a code that the office wrote with %j',
    async (malformedFields) => {
      const { resident, code } = await createResidentWithInvite();
      await updateDocument(`inviteCodes/${code}`, malformedFields);

      await expectRefusal(redeemCode(resident, code), 'invite_code_not_found');
    },
  );

  test('refuses a code whose unit is malformed', async () => {
    const { resident, code, unitId } = await createResidentWithInvite();
    await updateDocument(`units/${unitId}`, { label: 1203 });

    await expectRefusal(redeemCode(resident, code), 'project_not_supported');
  });

  test('refuses a code whose project has no name', async () => {
    const { resident, code, projectId } = await createResidentWithInvite();
    await updateDocument(`projects/${projectId}`, { name: null });

    await expectRefusal(redeemCode(resident, code), 'project_not_supported');
  });

  test('leaves a code unused when a member of its unit enters it', async () => {
    const resident = await createResidentWithHome();
    const { code } = await office.issueInviteCode({ unitId: resident.unitId });

    await expectRefusal(redeemCode(resident, code), 'already_a_member');

    expect(await getDocument(`inviteCodes/${code}`)).not.toHaveProperty('usedBy');
  });
});

describe('failed attempts', () => {
  test('refuses a valid code after five failures, with the remaining wait', async () => {
    const { resident, code } = await createResidentWithInvite();
    await failAttempts(resident, 5);

    const { details } = await redeemCode(resident, code).catch((error) => error);

    expect(details.reason).toBe('invite_attempts_exhausted');
    expect(details.retryAfterSeconds).toBeGreaterThan(13 * 60);
    expect(details.retryAfterSeconds).toBeLessThanOrEqual(15 * 60);
  });

  test('accepts a valid code once the wait is over', async () => {
    const { resident, code } = await createResidentWithInvite();
    await failAttempts(resident, 5);

    await updateDocument(`inviteFailureCounters/${resident.userId}`, { expiresAt: new Date(Date.now() - 1) });

    await expect(redeemCode(resident, code)).resolves.toHaveProperty('membershipId');
  });

  test('does not count malformed input', async () => {
    const { resident, code } = await createResidentWithInvite();
    await failAttempts(resident, 4);

    await expectRefusal(redeemCode(resident, 'K7M2'), 'invite_code_malformed');

    await expect(redeemCode(resident, code)).resolves.toHaveProperty('membershipId');
  });

  test('starts counting again after a join', async () => {
    const { resident, code } = await createResidentWithInvite();
    await failAttempts(resident, 4);
    await redeemCode(resident, code);

    await failAttempts(resident, 1);

    await expectRefusal(redeemCode(resident, UNKNOWN_CODE), 'invite_code_not_found');
  });
});
