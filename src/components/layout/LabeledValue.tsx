import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../AppText';

/** A row of a RowCard. Both texts are selectable, so that a foreign resident can translate them. */
export function LabeledValue({ label, value, isStrong = false }: { label: string; value: string; isStrong?: boolean }) {
  return (
    <View style={styles.row}>
      <AppText
        selectable
        variant={isStrong ? 'bodyStrong' : 'body'}
        color={isStrong ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText selectable variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  label: { flex: 1 },
  value: { maxWidth: '70%' },
});
