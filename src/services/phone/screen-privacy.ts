import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../types';

const MAX_BLUR_INTENSITY = 1;

function setBlurEnabled(isEnabled: boolean) {
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** Android hides the preview only with the window's FLAG_SECURE, which also blocks screenshots. */
async function setSecureFlag(isSecure: boolean) {
  // The module ignores a repeated request, but a re-created activity has a new window without the flag.
  // Both calls start at once, so that a later request cannot run between them.
  await Promise.all([ScreenCapture.allowScreenCaptureAsync(), isSecure && ScreenCapture.preventScreenCaptureAsync()]);
}

export const screenPrivacy: ScreenPrivacy = {
  setAppSwitcherHidden: (isHidden) => (Platform.OS === 'ios' ? setBlurEnabled(isHidden) : setSecureFlag(isHidden)),
};
