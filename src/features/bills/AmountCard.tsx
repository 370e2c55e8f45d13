import { formatBaht } from '@chaikha/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, HeaderOverlap } from '@/components';
import { type ColorName, spacing } from '@/theme';

export function AmountText({ satang, color }: { satang: number; color?: ColorName }) {
  return (
    <AppText variant="amount" color={color} numberOfLines={1} adjustsFontSizeToFit>
      {formatBaht(satang)}
    </AppText>
  );
}

interface AmountCardProps {
  chip: ReactNode;
  satang: number;
  caption: string;
  trailing?: ReactNode;
}

/** The card at the top of an invoice, a payment report or a receipt. */
export function AmountCard({ chip, satang, caption, trailing }: AmountCardProps) {
  return (
    <HeaderOverlap>
      <Card style={styles.card}>
        <View style={styles.text}>
          {chip}
          <AmountText satang={satang} />
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        </View>
        {trailing}
      </Card>
    </HeaderOverlap>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
