import type { Device } from '@chaikha/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import { AppText, DetailScreen, QueryList, RequestDialog, SkeletonRows } from '@/components';
import { useSession } from '@/session';

import { useDevices } from '../queries';
import { DeviceRow } from './DeviceRow';

export function DevicesScreen() {
  const { t } = useTranslation();
  const { callFunction } = useApi();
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
      {selectedDevice && (
        <RequestDialog
          icon="log-out-outline"
          title={t('settings.devices.confirmTitle', { name: selectedDevice.name })}
          message={t('settings.devices.confirmMessage')}
          confirmLabel={t('auth.signOut.action')}
          successMessage={t('settings.devices.signedOut', { name: selectedDevice.name })}
          sendRequest={() => callFunction('signOutDevice', { deviceId: selectedDevice.id })}
          onDismiss={() => setSelectedDevice(null)}
        />
      )}
    </DetailScreen>
  );
}
