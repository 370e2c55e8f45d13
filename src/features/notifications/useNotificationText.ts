import { formatPeriod, type Membership } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n';
import { formatHomeName } from '@/session';

import type { PushPayload } from './links';

/** Returns the function that words a notification in the reader's language, for an alert and for an inbox row. */
export function useNotificationText() {
  const { t } = useTranslation();
  const locale = useLocale();

  function formatDetail({ kind, title }: PushPayload): string {
    if (title === '') return kind === 'office_message' ? t('notifications.detail.photoMessage') : '';
    if (kind === 'invoice') return t('notifications.detail.invoice', { period: formatPeriod(title, locale) });
    if (kind === 'payment') return t('notifications.detail.payment', { amount: title });
    if (kind === 'package') return t('notifications.detail.package', { carrier: title });
    return title;
  }

  return (notification: PushPayload, home: Membership) => ({
    headline: t(`notifications.event.${notification.eventType}`),
    /** May be empty. */
    detail: formatDetail(notification),
    homeName: notification.unitId ? formatHomeName(home) : home.projectName,
  });
}
