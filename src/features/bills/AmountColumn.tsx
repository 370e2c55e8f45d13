import { convertToSatang, formatBaht } from '@chaikha/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';

/** The trailing part of a row: an amount in baht, and its status chip. */
export function AmountColumn({ baht, children }: { baht: number; children?: ReactNode }) {
  return (
    <View style={styles.column}>
      <AppText variant="bodyStrong">{formatBaht(convertToSatang(baht))}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: '55%', alignItems: 'flex-end' } });
