import { NOTIFICATION_KINDS } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { DetailScreen, Notice, ScrollContent } from '@/components';
import { useServices } from '@/services';
import { useHome, useProject, useSession } from '@/session';

import { useAlertPermission } from '../useAlertPermission';
import { ChannelSection } from './ChannelSection';

function PermissionNotice() {
  const { t } = useTranslation();
  const { system } = useServices();
  const { permission, requestPermission } = useAlertPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Notice
      tone="warning"
      title={t('notifications.settings.alertsOffTitle')}
      message={t('notifications.settings.alertsOffMessage')}
      action={
        permission === 'denied'
          ? { label: t('common.openSettings'), onPress: system.openSettings }
          : { label: t('notifications.prompt.confirm'), onPress: requestPermission }
      }
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const project = useProject(useHome()).data;
  const kinds = NOTIFICATION_KINDS.filter((kind) => kind !== 'repair' || project?.isRepairEnabled);

  return (
    <DetailScreen title={t('notifications.settings.title')} subtitle={t('notifications.settings.subtitle')}>
      <ScrollContent>
        <PermissionNotice />
        <ChannelSection
          field="isAlertEnabled"
          kinds={kinds}
          title={t('notifications.settings.alertsTitle')}
          message={t('notifications.settings.alertsMessage')}
        />
        <ChannelSection
          field="isEmailEnabled"
          kinds={kinds}
          title={t('notifications.settings.emailTitle')}
          message={t('notifications.settings.emailMessage', { email: user.email })}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
