import * as LocalAuthentication from 'expo-local-authentication';

import type { Biometrics } from '../types';

export const biometrics: Biometrics = {
  async getEnrolledType() {
    if (!(await LocalAuthentication.isEnrolledAsync())) return null;
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    if (types.length > 1) return 'any';
    return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  async authenticate({ prompt, cancel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      // The fallback is the app's own PIN, not the phone's passcode.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success;
  },
};
