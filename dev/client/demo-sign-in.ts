import { signInWithCustomToken } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { describeDevice } from '@/features/auth/sign-in';
import type { Services } from '@/services';

/** Signs in without an e-mailed code, through a callable that only the dev functions entry exports. */
export async function signInWithoutCode(services: Services, email: string) {
  const { auth, functions } = services.backend;
  const callable = httpsCallable<unknown, { customToken: string }>(functions, 'signInForDevelopment');
  const { data } = await callable({ email, device: await describeDevice(services) });
  await signInWithCustomToken(auth, data.customToken);
}
