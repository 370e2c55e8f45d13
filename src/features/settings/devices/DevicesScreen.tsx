import type { Device } from '@chaikha/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import {
  AppText,
  ConfirmationDialog,
  DetailScreen,
  ErrorNotice,
  QueryList,
  SkeletonRows,
  useToast,
} from '@/components';
import { useSession } from '@/session';

import { useDevices } from '../queries';
import { DeviceRow } from './DeviceRow';

function DeviceSignOutDialog({ device: { id, name }, onClose }: { device: Device; onClose(): void }) {
  const { t } = useTranslation();
  const { callFunction } = useApi();
  const { showSuccess } = useToast();
  const signOut = useMutation({
    mutationFn: () => callFunction('signOutDevice', { deviceId: id }),
    onSuccess: () => showSuccess(t('settings.devices.signedOut', { name })),
  });

  return (
    <ConfirmationDialog
      isVisible
      icon="log-out-outline"
      title={t('settings.devices.confirmTitle', { name })}
      message={t('settings.devices.confirmMessage')}
      confirmLabel={t('auth.signOut.action')}
      isDestructive
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate(undefined, { onSuccess: onClose })}
      onDismiss={onClose}
    >
      <ErrorNotice error={signOut.error} />
    </ConfirmationDialog>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const { deviceId } = useSession();
  const query = useDevices();
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);
  const isCurrent = (device: Device) => device.id === deviceId;
  const devices = query.data?.slice().sort((first, second) => Number(isCurrent(second)) - Number(isCurrent(first)));

  return (
    <DetailScreen title={t('settings.devices.title')} updatedAt={query.updatedAt}>
      <QueryList
        query={{ ...query, data: devices }}
        header={<AppText color="muted">{t('settings.devices.intro')}</AppText>}
        renderItem={(device) => (
          <DeviceRow device={device} isCurrent={isCurrent(device)} onSignOut={() => setSelectedDevice(device)} />
        )}
        skeleton={<SkeletonRows rowCount={2} leadingSize={44} />}
        empty={{
          icon: 'phone-portrait-outline',
          title: t('settings.devices.emptyTitle'),
          message: t('settings.devices.emptyMessage'),
        }}
      />
      {selectedDevice && <DeviceSignOutDialog device={selectedDevice} onClose={() => setSelectedDevice(null)} />}
    </DetailScreen>
  );
}
