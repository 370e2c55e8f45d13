import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as Linking from 'expo-linking';
import { Appearance } from 'react-native';

import type { SystemActions } from '../types';

export const systemActions: SystemActions = {
  openUrl: async (url) => void (await Linking.openURL(url)),
  openSettings: Linking.openSettings,
  copyText: async (text) => void (await setStringAsync(text)),
  playHaptic: (type) =>
    void notificationAsync(type === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error),
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
