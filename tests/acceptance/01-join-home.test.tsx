import { screen } from '@testing-library/react-native';

import { createEmail, createEstate, getDocument, office, waitForSignInCode } from '../support';
import { createPhone, pressControl, typeInto } from '../support/phone';

test('a new resident signs in, enters a valid code and sees that unit on Home', async () => {
  const { unitId } = await createEstate({ name: 'Suan Rim Nam', unitLabel: 'A-1203' });
  const { code } = await office.issueInviteCode({ unitId });
  const email = createEmail();
  await createPhone().launch();

  await pressControl('Sign in');
  await typeInto('E-mail address', email);
  await pressControl('Send code');
  await typeInto('Sign-in code', await waitForSignInCode(email));
  await typeInto('Display name', 'Mali S.');
  await pressControl('Continue');
  await typeInto('Invitation code', code);
  await pressControl('Join home');

  expect(await screen.findByRole('button', { name: 'Switch home: Suan Rim Nam · A-1203' })).toBeOnTheScreen();
  expect((await getDocument(`inviteCodes/${code}`)).usedBy).toEqual(expect.any(String));
});
