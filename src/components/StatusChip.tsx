import { StyleSheet, View } from 'react-native';

import { radius, type Tone, TONES, useColors } from '@/theme';

import { AppText } from './AppText';

export function StatusChip({ label, tone }: { label: string; tone: Tone }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    // The row keeps the chip at its own width inside a column.
    <View style={styles.row}>
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
        <AppText variant="labelStrong" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.sheet,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
  label: { flexShrink: 1 },
});
