import type { Package } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, EmptyState, IconButton, RowCard } from '@/components';
import { useHome } from '@/session';
import { spacing } from '@/theme';

import { PackageSummary } from '../PackageSummary';
import { PickupQrCode } from './PickupQrCode';

export interface PickupStepProps {
  parcel: Package;
  waitingPackages: Package[];
  onSelect(parcel: Package): void;
}

function PackagePager({ parcel, waitingPackages, onSelect }: PickupStepProps) {
  const { t } = useTranslation();
  const index = waitingPackages.findIndex(({ id }) => id === parcel.id);
  if (index === -1 || waitingPackages.length === 1) return null;

  const previousPackage = waitingPackages[index - 1];
  const nextPackage = waitingPackages[index + 1];
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        variant="tinted"
        accessibilityLabel={t('packages.pickup.previous')}
        isDisabled={!previousPackage}
        onPress={() => previousPackage && onSelect(previousPackage)}
      />
      <AppText aria-live="polite" variant="bodyStrong" align="center" style={styles.position}>
        {t('packages.pickup.position', { number: index + 1, total: waitingPackages.length })}
      </AppText>
      <IconButton
        icon="chevron-forward"
        variant="tinted"
        accessibilityLabel={t('packages.pickup.next')}
        isDisabled={!nextPackage}
        onPress={() => nextPackage && onSelect(nextPackage)}
      />
    </View>
  );
}

/** What the resident shows at the office: the unit, the QR code and the package that it releases. */
export function PickupPass(props: PickupStepProps) {
  const { t } = useTranslation();
  const { unitLabel } = useHome();
  const { pickupToken } = props.parcel;
  return (
    <View>
      {/* Large text must not push the QR code off the screen. */}
      <AppText color="muted" align="center" maxFontSizeMultiplier={1.4}>
        {t('packages.pickup.instruction')}
      </AppText>
      <AppText role="heading" variant="display" align="center" maxFontSizeMultiplier={1}>
        {unitLabel}
      </AppText>
      {pickupToken ? (
        <PickupQrCode pickupToken={pickupToken} />
      ) : (
        <EmptyState
          icon="qr-code-outline"
          tone="warning"
          title={t('packages.pickup.noTokenTitle')}
          message={t('packages.pickup.noTokenMessage')}
        />
      )}
      <View style={styles.details}>
        <RowCard>
          <PackageSummary parcel={props.parcel} photoSize={56} />
        </RowCard>
        <PackagePager {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'center', width: '100%', maxWidth: 326, gap: spacing.md },
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  position: { flex: 1 },
});
