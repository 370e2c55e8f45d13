import type { Package } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, RowCard, Touchable, useIsCompactLayout } from '@/components';
import { breakpoint, spacing } from '@/theme';

import { PackageStatusChip } from './PackageStatusChip';
import { PackageSummary } from './PackageSummary';
import { usePackageText } from './usePackageText';

export function PackageCard({ parcel }: { parcel: Package }) {
  const { t } = useTranslation();
  const { formatCarrier } = usePackageText();
  const isCompact = useIsCompactLayout(breakpoint.smallPhone);
  const isWaiting = parcel.status === 'waiting';
  const params = { packageId: parcel.id };

  return (
    <RowCard>
      <View style={styles.row}>
        <Touchable onPress={() => router.navigate({ pathname: '/packages/[packageId]', params })} style={styles.link}>
          <View style={styles.summary}>
            <PackageSummary parcel={parcel} photoSize={isWaiting && !isCompact ? 80 : 60}>
              {isWaiting && (
                <View style={styles.chip}>
                  <PackageStatusChip status="waiting" />
                </View>
              )}
            </PackageSummary>
          </View>
          {!isWaiting && <Icon name="chevron-forward" size={18} color="muted" />}
        </Touchable>
        {isWaiting && (
          <Touchable
            aria-label={t('packages.showQrFor', { carrier: formatCarrier(parcel) })}
            onPress={() => router.navigate({ pathname: '/pickup/[packageId]', params })}
            style={styles.qrButton}
          >
            <IconTile icon="qr-code-outline" />
          </Touchable>
        )}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: spacing.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  chip: { marginTop: 2 },
  qrButton: { justifyContent: 'center' },
});
