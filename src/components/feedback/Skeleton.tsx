import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { type ColorName, radius, spacing, useColors } from '@/theme';

import { Card, RowCard } from '../layout/Card';
import { HeaderOverlap } from '../layout/ScreenFrame';

export function SkeletonBar(props: { width: DimensionValue; height?: number; color?: ColorName }) {
  const { width, height = 14, color = 'track' } = props;
  return <View style={{ width, height, borderRadius: radius.tile, backgroundColor: useColors()[color] }} />;
}

/** Announces its bars as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View testID="skeleton" accessible role="progressbar" aria-label={t('common.loading')} style={styles.group}>
      {children}
    </View>
  );
}

interface SkeletonRowsProps {
  rowCount?: number;
  /** The size of the square at the start of each row; 0 for none. */
  leadingSize?: number;
  /** As in QueryList. */
  layout?: 'grouped' | 'separate';
}

function SkeletonRowCards({ rowCount = 4, leadingSize = 0, layout = 'grouped' }: SkeletonRowsProps) {
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      {leadingSize > 0 && <SkeletonBar width={leadingSize} height={leadingSize} />}
      <View style={styles.lines}>
        <SkeletonBar width={index % 2 === 0 ? '60%' : '48%'} />
        <SkeletonBar width="36%" height={10} />
      </View>
    </View>
  ));
  return layout === 'grouped' ? <RowCard>{rows}</RowCard> : rows.map((row) => <RowCard key={row.key}>{row}</RowCard>);
}

export function SkeletonRows(props: SkeletonRowsProps) {
  return (
    <SkeletonGroup>
      <SkeletonRowCards {...props} />
    </SkeletonGroup>
  );
}

export function SkeletonDetail() {
  return (
    <HeaderOverlap>
      <SkeletonGroup>
        <Card style={styles.group}>
          <SkeletonBar width="30%" />
          <SkeletonBar width="55%" height={32} />
          <SkeletonBar width="40%" height={10} />
        </Card>
        <SkeletonRowCards rowCount={3} />
      </SkeletonGroup>
    </HeaderOverlap>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: 10 },
});
