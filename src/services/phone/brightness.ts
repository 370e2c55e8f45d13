import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

import type { Brightness } from '../types';

export const brightness: Brightness = {
  async maximize() {
    const previousLevel = await getBrightnessAsync();
    await setBrightnessAsync(1);
    // restoreSystemBrightnessAsync does nothing on iOS.
    return Platform.OS === 'ios' ? () => setBrightnessAsync(previousLevel) : restoreSystemBrightnessAsync;
  },
};
