import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, spacing, typography } from '@/theme';

import { Icon } from '../Icon';

/** Body text after an icon that is centred on its first line at any font scale. */
export function IconLine({ icon, children }: { icon: ComponentProps<typeof Icon>; children: ReactNode }) {
  const lineHeight = typography.body.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { minHeight: lineHeight }]}>
        <Icon {...icon} />
      </View>
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
