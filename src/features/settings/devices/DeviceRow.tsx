import type { Device } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { StatusChip } from '@/components';
import { useDateFormatter } from '@/i18n';

import { ActionRow } from '../ActionRow';

const PLATFORM_ICONS = { ios: 'logo-apple', android: 'logo-android', other: 'desktop-outline' } as const;

interface DeviceRowProps {
  device: Device;
  isCurrent: boolean;
  onSignOut(): void;
}

export function DeviceRow({ device, isCurrent, onSignOut }: DeviceRowProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const isOnline = useIsOnline();
  const platform = device.platform === 'ios' || device.platform === 'android' ? device.platform : 'other';
  const rowProps = {
    icon: PLATFORM_ICONS[platform],
    title: device.name,
    subtitle: t(`settings.devices.platform.${platform}`),
  };

  if (isCurrent) {
    const chip = <StatusChip tone="success" label={t('settings.devices.current')} />;
    return <ActionRow {...rowProps} detail={t('settings.devices.activeNow')} chip={chip} />;
  }
  return (
    <ActionRow
      {...rowProps}
      detail={t('settings.devices.lastSeen', { time: formatDayAndTime(device.lastSeen) })}
      button={{
        variant: 'destructiveText',
        label: t('auth.signOut.action'),
        accessibilityLabel: t('settings.devices.signOutDevice', { name: device.name }),
        isDisabled: !isOnline,
        onPress: onSignOut,
      }}
    />
  );
}
