import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, goBack, RowCard, useAnnouncement } from '@/components';
import { useServices } from '@/services';
import { spacing } from '@/theme';

import { PackageSummary } from '../PackageSummary';
import type { PickupStepProps } from './PickupPass';

export function PickupConfirmation({ parcel, waitingPackages, onSelect }: PickupStepProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const title = t('packages.pickup.collectedTitle');
  // The list has its own listener, and may still hold the collected package.
  const remainingPackages = waitingPackages.filter(({ id }) => id !== parcel.id);
  const [nextPackage] = remainingPackages;

  useEffect(() => void system.playHaptic('success'), [system]);
  useAnnouncement(title);

  return (
    <>
      <View style={styles.result}>
        <EmptyState icon="checkmark" tone="success" title={title} message={t('packages.pickup.collectedMessage')} />
        <RowCard>
          <PackageSummary parcel={parcel} photoSize={56} />
        </RowCard>
      </View>
      {nextPackage && (
        <Button
          icon="qr-code-outline"
          label={t('packages.pickup.showNext', { count: remainingPackages.length })}
          onPress={() => onSelect(nextPackage)}
        />
      )}
      <Button variant={nextPackage ? 'secondary' : 'primary'} label={t('common.done')} onPress={goBack} />
    </>
  );
}

const styles = StyleSheet.create({ result: { flexGrow: 1, paddingBottom: spacing.md } });
