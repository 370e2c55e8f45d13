import { screen } from '@testing-library/react-native';

import { waitForSignInCode } from '../mail';
import { pressControl, typeInto } from './actions';

/** Starts on Welcome. */
export async function requestSignInCode(email: string) {
  await pressControl('Sign in');
  await typeInto('E-mail address', email);
  await pressControl('Send code');
}

/** Starts on Welcome, and ends on Join Home. `email` must have no account. */
export async function signUpWithEmailedCode(email: string) {
  await requestSignInCode(email);
  await typeInto('Sign-in code', await waitForSignInCode(email));
  await typeInto('Display name', 'Mali S.');
  await pressControl('Continue');
}

/** Starts on Join Home. */
export async function submitInviteCode(inviteCode: string) {
  await typeInto('Invitation code', inviteCode);
  await pressControl('Join home');
}

/** Starts on Report Payment. */
export async function attachSlip() {
  await pressControl(/Attach slip/);
  await pressControl('Choose from gallery');
  await screen.findByText('Slip attached');
}

/** Starts on any tab, and submits the prefilled report, whose amount must be `formattedAmount`. */
export async function submitPaymentReport(formattedAmount: string) {
  await pressControl('Bills', 'tab');
  await pressControl('Report payment');
  await attachSlip();
  await pressControl(`Submit ${formattedAmount}`);
}
