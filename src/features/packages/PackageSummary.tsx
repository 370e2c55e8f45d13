import type { Package } from '@chaikha/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, MediaImage } from '@/components';
import { spacing } from '@/theme';

import { usePackageText } from './usePackageText';

// `package` is a reserved word, so a Package value is named `parcel` throughout this feature.
interface PackageSummaryProps {
  parcel: Package;
  photoSize: number;
  /** Shown under the time. */
  children?: ReactNode;
}

export function PackageSummary({ parcel, photoSize, children }: PackageSummaryProps) {
  const { formatCarrier, formatLatestEvent } = usePackageText();
  const [photoKey] = parcel.photoKeys;
  return (
    <View style={styles.row}>
      {photoKey ? (
        <MediaImage mediaKey={photoKey} style={{ width: photoSize, height: photoSize }} />
      ) : (
        <IconTile icon="cube-outline" tone="neutral" size={photoSize} />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {formatCarrier(parcel)}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatLatestEvent(parcel)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
