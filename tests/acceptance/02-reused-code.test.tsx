import { screen } from '@testing-library/react-native';

import { createEstate, createId, listDocuments, office, signInResident } from '../support';
import { createPhone } from '../support/phone';
import { submitInviteCode } from '../support/phone/flows';

test('a used code shows "Code already used" and creates no membership', async () => {
  const { code } = await office.issueInviteCode(await createEstate());
  const [firstResident, secondResident] = await Promise.all([signInResident(), signInResident()]);
  await firstResident.redeemInviteCode({ inviteCode: code, requestId: createId() });
  const phone = createPhone();
  await phone.launch();
  await phone.signIn(secondResident);

  await submitInviteCode(code);

  expect(await screen.findByText('Code already used')).toBeOnTheScreen();
  expect(await listDocuments('memberships', { userId: secondResident.userId })).toEqual([]);
});
