import { screen } from '@testing-library/react-native';

import { createEmail, createEstate, getDocument, listDocuments, office } from '../support';
import { createPhone } from '../support/phone';
import { signUpWithEmailedCode, submitInviteCode } from '../support/phone/flows';

test('a new resident enters a valid code and sees that unit on Home, and the code is marked used', async () => {
  const { unitId } = await createEstate({ name: 'Suan Rim Nam', unitLabel: 'A-1203' });
  const { code } = await office.issueInviteCode({ unitId });
  const email = createEmail();
  await createPhone().launch();

  await signUpWithEmailedCode(email);
  await submitInviteCode(code);

  expect(await screen.findByRole('button', { name: 'Switch home: Suan Rim Nam · A-1203' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  const [user] = await listDocuments('users', { email });
  expect(await getDocument(`inviteCodes/${code}`)).toMatchObject({ usedBy: user.id });
});
