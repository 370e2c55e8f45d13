import type { Package } from '@chaikha/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Card,
  HeaderOverlap,
  Notice,
  PhotoGrid,
  QueryContent,
  Timeline,
  type TimelineStep,
} from '@/components';
import { useDateFormatter } from '@/i18n';
import { HomeDetailScreen } from '@/session';
import { spacing } from '@/theme';

import { PackageStatusChip } from './PackageStatusChip';
import { usePackage } from './queries';
import { usePackageText } from './usePackageText';

function PackageDetails({ parcel }: { parcel: Package }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { formatCarrier } = usePackageText();
  const { status, arrivedAt, collectedAt, photoKeys } = parcel;
  const pickupStep: TimelineStep =
    status === 'collected' && collectedAt
      ? { state: 'done', title: t('packages.detail.collected'), detail: formatDayAndTime(collectedAt) }
      : { state: 'waiting', title: t('packages.detail.waiting'), detail: t('packages.detail.waitingHint') };

  return (
    <>
      <HeaderOverlap>
        <Card style={styles.heading}>
          <PackageStatusChip status={status} />
          <AppText selectable role="heading" variant="screenTitle">
            {formatCarrier(parcel)}
          </AppText>
          <PhotoGrid photoKeys={photoKeys} />
          {photoKeys.length === 0 && <Notice tone="neutral" message={t('packages.detail.noPhoto')} />}
        </Card>
      </HeaderOverlap>
      <Timeline
        steps={[
          { state: 'done', title: t('packages.detail.arrived'), detail: formatDayAndTime(arrivedAt) },
          pickupStep,
        ]}
      />
    </>
  );
}

export function PackageScreen() {
  const { t } = useTranslation();
  const { packageId } = useLocalSearchParams<{ packageId: string }>();
  const query = usePackage(packageId);

  const footer = query.data?.status === 'waiting' && (
    <Button
      icon="qr-code-outline"
      label={t('packages.showQr')}
      onPress={() => router.navigate({ pathname: '/pickup/[packageId]', params: { packageId } })}
    />
  );

  return (
    <HomeDetailScreen title={t('packages.detail.title')} updatedAt={query.updatedAt} footer={footer}>
      <QueryContent query={query}>{(parcel) => <PackageDetails parcel={parcel} />}</QueryContent>
    </HomeDetailScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
