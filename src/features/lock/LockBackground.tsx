import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SkyGradient } from '@/components';
import { createStyles, spacing } from '@/theme';

/** Fills its parent with an opaque surface, and centres `children` on it. */
export function LockBackground({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.surface, { paddingTop: top, paddingBottom: bottom }]}>
      <SkyGradient bottomColor="heroMiddle" />
      <ScrollView bounces={false} keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  surface: { position: 'absolute', inset: 0, backgroundColor: colors.header },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
}));
