import { StyleSheet, View } from 'react-native';

import { breakpoint, spacing } from '@/theme';

import { AppText } from '../AppText';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';

/** A row of a RowCard. Both texts are selectable, so that a foreign resident can translate them. */
export function LabeledValue({ label, value, isStrong = false }: { label: string; value: string; isStrong?: boolean }) {
  const isInline = !useIsCompactLayout(breakpoint.largeText);
  return (
    <View style={[styles.row, isInline && styles.inlineRow]}>
      <AppText
        selectable
        variant={isStrong ? 'bodyStrong' : 'body'}
        color={isStrong ? 'text' : 'muted'}
        style={isInline && styles.inlineLabel}
      >
        {label}
      </AppText>
      <AppText selectable variant="bodyStrong" style={isInline && styles.inlineValue}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  inlineRow: { flexDirection: 'row', gap: spacing.md },
  inlineLabel: { flex: 1 },
  inlineValue: { maxWidth: '70%', textAlign: 'right' },
});
