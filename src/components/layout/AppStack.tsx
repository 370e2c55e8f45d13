import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/theme';

/** A native stack whose screens draw their own headers. */
export function AppStack({ children }: { children?: ReactNode }) {
  const colors = useColors();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: colors.page } }}>
      {children}
    </Stack>
  );
}
