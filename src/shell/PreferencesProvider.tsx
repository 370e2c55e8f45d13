import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { createTranslator } from '@/i18n';
import { useServices } from '@/services';
import { useClientSelector } from '@/store';
import { THEMES } from '@/theme';

/** Applies the chosen language and appearance, which default to the phone's. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { device, system } = useServices();
  const preferences = useClientSelector((state) => state.preferences);
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = preferences.appearance === 'system' ? systemAppearance : preferences.appearance;
  const locale = preferences.locale ?? device.locale;

  const [translator] = useState(() => createTranslator(locale));
  useEffect(() => void translator.changeLanguage(locale), [translator, locale]);
  useEffect(() => system.setAppearance(preferences.appearance), [system, preferences.appearance]);

  return (
    <I18nextProvider i18n={translator}>
      <ThemeProvider theme={THEMES[appearance]}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
