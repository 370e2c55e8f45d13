import { type DeviceDescription, MINUTE_MS, SIGN_IN_RESEND_SECONDS } from '@chaikha/domain';
import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';

import { applyTimeout, convertToAppError, useApi } from '@/api';
import { useCurrentTime, useLocale } from '@/i18n';
import { createRandomId, type Services, useServices } from '@/services';
import { signInRequestChanged, useClientDispatch, useClientSelector } from '@/store';

const INSTALLATION_ID_KEY = 'installation-id';
/** Longer than a code's life, so that a slow user is told that it expired instead of losing the screen. */
const SIGN_IN_REQUEST_LIFETIME_MS = 60 * MINUTE_MS;

export async function describeDevice({ secureStorage, device }: Services): Promise<DeviceDescription> {
  const installationId = (await secureStorage.getItem(INSTALLATION_ID_KEY)) ?? createRandomId(device);
  await secureStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return { installationId, name: device.name, platform: device.platform };
}

/** The address that a code was recently sent to, or null. */
export function useSignInRequest() {
  const request = useClientSelector((state) => state.session.signInRequest);
  const currentTime = useCurrentTime().getTime();
  return request && currentTime - request.requestedAt < SIGN_IN_REQUEST_LIFETIME_MS ? request : null;
}

export function useSignInCodeRequest() {
  const { callFunction } = useApi();
  const dispatch = useClientDispatch();
  const locale = useLocale();

  /** Resolves to the number of seconds since the current code was sent. */
  async function requestCode(email: string): Promise<number> {
    try {
      await callFunction('requestSignInCode', { email, locale });
      return 0;
    } catch (error) {
      // A wait within the resend interval means that a code has just been sent, perhaps with its response lost.
      const { retryAfterSeconds = Infinity } = convertToAppError(error);
      if (retryAfterSeconds > SIGN_IN_RESEND_SECONDS) throw error;
      return SIGN_IN_RESEND_SECONDS - retryAfterSeconds;
    }
  }

  return useMutation({
    mutationFn: requestCode,
    onSuccess: (elapsedSeconds, email) =>
      dispatch(signInRequestChanged({ email, requestedAt: Date.now() - elapsedSeconds * 1000 })),
  });
}

/** On success the session controller sees the new Auth user, and the root layout leaves the sign-in screens. */
export function useSignInCodeVerification(email: string) {
  const { callFunction } = useApi();
  const services = useServices();

  async function exchangeCode(signInCode: string) {
    const device = await describeDevice(services);
    const { customToken } = await callFunction('verifySignInCode', { email, signInCode, device });
    await signInWithCustomToken(services.backend.auth, customToken);
  }

  return useMutation({ mutationFn: (signInCode: string) => applyTimeout(exchangeCode(signInCode)) });
}
