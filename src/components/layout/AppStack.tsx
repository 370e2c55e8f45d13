import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/theme';

/** A native stack whose screens draw their own headers. */
export function AppStack({ children }: { children?: ReactNode }) {
  const colors = useColors();
  const animation = useReducedMotion() ? 'fade' : 'default';
  // The navigation theme also paints the container behind the screens, which shows during a transition.
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation }}>{children}</Stack>
    </ThemeProvider>
  );
}
