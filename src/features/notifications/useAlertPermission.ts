import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AlertPermission, useServices } from '@/services';
import { useIsAppVisible } from '@/session';

/** `permission` is read again after a trip to the phone's Settings, and is undefined while the gateway has no answer. */
export function useAlertPermission() {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const isAppVisible = useIsAppVisible();
  const [permission, setPermission] = useState<AlertPermission>();

  useEffect(() => {
    if (isAppVisible) void Promise.allSettled([pushGateway.getPermission().then(setPermission)]);
  }, [isAppVisible, pushGateway]);

  function requestPermission() {
    void Promise.allSettled([pushGateway.requestPermission(t('notifications.settings.title')).then(setPermission)]);
  }

  return { permission, requestPermission };
}
