import { screen, waitFor } from '@testing-library/react-native';

import {
  createEmail,
  createResidentWithHome,
  getDocument,
  listDocuments,
  listMail,
  waitForMail,
  waitForSignInCode,
  waitUntil,
} from '@tests/support';
import {
  createPhone,
  injectFault,
  launchAs,
  pressControl,
  requestedUrls,
  setPhoneClock,
  typeInto,
} from '@tests/support/phone';
import { requestSignInCode } from '@tests/support/phone/flows';

async function launchAndRequestCode(typedEmail: string) {
  const phone = createPhone();
  await phone.launch();
  await requestSignInCode(typedEmail);
  return phone;
}

describe('the e-mail step', () => {
  test('opens the same account for an address typed with spaces and capitals', async () => {
    const resident = await createResidentWithHome();

    await launchAndRequestCode(` ${resident.email.toUpperCase()} `);
    await typeInto('Sign-in code', await waitForSignInCode(resident.email));

    expect(await screen.findByText(/Good .*, Mali/)).toBeOnTheScreen();
  });

  test('explains a malformed address without calling the server', async () => {
    await launchAndRequestCode('mali@');

    expect(await screen.findByText('Enter an address like name@example.com')).toBeOnTheScreen();
    expect(requestedUrls.filter((url) => url.includes('requestSignInCode'))).toEqual([]);
  });

  test('times out on a request that hangs, keeps the address and succeeds on Retry', async () => {
    const email = createEmail();
    injectFault('requestSignInCode', 'hang');
    await launchAndRequestCode(email);

    await screen.findByText(/This is taking too long/, {}, { timeout: 60_000 });
    await pressControl('Retry');

    expect(await screen.findByText(new RegExp(`sent to ${email}`))).toBeOnTheScreen();
  });

  test('continues with the first code when the response to the request was lost', async () => {
    const email = createEmail();
    injectFault('requestSignInCode', 'drop_response');
    await launchAndRequestCode(email);

    await pressControl('Retry');

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
    expect(await listMail(email)).toHaveLength(1);
  });

  test('sends the mail in the language chosen on Welcome', async () => {
    const email = createEmail();
    await createPhone().launch();

    await pressControl('ภาษาไทย');
    await pressControl('เข้าสู่ระบบ');
    await typeInto('อีเมล', email);
    await pressControl('ส่งรหัส');

    expect((await waitForMail(email)).subject).toMatch(/[ก-๙]/);
  });
});

describe('the code step', () => {
  test('says that a wrong code is wrong', async () => {
    const email = createEmail();
    await launchAndRequestCode(email);
    const wrongCode = (await waitForSignInCode(email)) === '000000' ? '111111' : '000000';

    await typeInto('Sign-in code', wrongCode);

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  test('is still open after the app was killed during a trip to the mail app', async () => {
    const email = createEmail();
    const phone = await launchAndRequestCode(email);
    await phone.waitForStoredText(email);

    await phone.launch();
    await typeInto('Sign-in code', await waitForSignInCode(email));

    expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
  });

  test('offers a new code only after 30 seconds', async () => {
    await launchAndRequestCode(createEmail());
    expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();

    setPhoneClock(Date.now() + 31_000);

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});

describe('the display name', () => {
  async function openProfileForm() {
    const email = createEmail();
    const phone = createPhone();
    await phone.launch();
    await phone.signIn({ email });
    return email;
  }

  test('keeps Thai, accented and emoji text intact', async () => {
    const email = await openProfileForm();

    await typeInto('Display name', '  น้ำฝน  Zoë 👨‍👩‍👧 ');
    await pressControl('Continue');

    const user = await waitUntil(async () =>
      (await listDocuments('users', { email })).find(({ displayName }) => displayName),
    );
    expect(user.displayName).toBe('น้ำฝน Zoë 👨‍👩‍👧');
  });

  test('is refused when it is only invisible characters', async () => {
    await openProfileForm();

    await typeInto('Display name', ' \u200b ');
    await pressControl('Continue');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });
});

describe('the stored session', () => {
  test('is not restored from the keychain after a reinstall', async () => {
    const phone = await launchAs(await createResidentWithHome());
    await phone.waitForStoredText('memberships');
    phone.storage.items.clear();

    await phone.launch();

    expect(await screen.findByText('Your home, in one place')).toBeOnTheScreen();
    await waitFor(() => expect([...phone.secureStorage.items.keys()]).toEqual(['installation-id']));
  });

  test('never puts a token in unencrypted storage', async () => {
    const phone = await launchAs(await createResidentWithHome());
    await phone.waitForStoredText('memberships');

    const { refreshToken } = phone.getServices().backend.auth.currentUser;

    expect([...phone.storage.items.values()].join()).not.toContain(refreshToken);
  });

  test('copies the phone’s language to the account, for e-mail', async () => {
    const resident = await createResidentWithHome({ locale: 'th' });

    await launchAs(resident);

    await waitFor(async () => expect((await getDocument(`users/${resident.userId}`)).locale).toBe('en'));
  });
});
