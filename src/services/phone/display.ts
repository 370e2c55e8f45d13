import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Brightness, ScreenPrivacy } from '../types';

export const brightness: Brightness = {
  async maximize() {
    const previousLevel = await getBrightnessAsync();
    await setBrightnessAsync(1);
    // restoreSystemBrightnessAsync does nothing on iOS.
    return Platform.OS === 'ios' ? () => setBrightnessAsync(previousLevel) : restoreSystemBrightnessAsync;
  },
};

export const screenPrivacy: ScreenPrivacy = {
  setAppSwitcherHidden(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android hides the preview only with FLAG_SECURE, which also blocks screenshots.
    return isHidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};
