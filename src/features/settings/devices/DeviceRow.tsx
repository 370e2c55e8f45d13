import type { Device } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { AppText, Button, ListRow, StatusChip } from '@/components';
import { useDateFormatter } from '@/i18n';

import { rowButtonStyle } from '../row-button-style';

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

  const signOutButton = (
    <Button
      variant="destructiveText"
      label={t('auth.signOut.action')}
      accessibilityLabel={t('settings.devices.signOutDevice', { name: device.name })}
      isDisabled={!isOnline}
      onPress={onSignOut}
      style={rowButtonStyle}
    />
  );

  return (
    <ListRow
      icon={PLATFORM_ICONS[platform]}
      title={device.name}
      subtitle={t(`settings.devices.platform.${platform}`)}
      trailing={isCurrent ? <StatusChip tone="success" label={t('settings.devices.current')} /> : signOutButton}
    >
      <AppText variant="caption" color="muted">
        {isCurrent
          ? t('settings.devices.activeNow')
          : t('settings.devices.lastSeen', { time: formatDayAndTime(device.lastSeen) })}
      </AppText>
    </ListRow>
  );
}
