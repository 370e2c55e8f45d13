import type { Package } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/i18n';

export function usePackageText() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();

  /** "today, 08:52", for use inside a sentence. */
  function formatInlineTime(time: number): string {
    const text = formatDayAndTime(time);
    return text.charAt(0).toLowerCase() + text.slice(1);
  }

  return {
    formatInlineTime,
    formatCarrier: ({ carrier }: Package) => carrier.trim() || t('packages.unknownCarrier'),
    /** "Arrived today, 08:52" or "Collected yesterday, 18:42". */
    formatLatestEvent: ({ status, arrivedAt, collectedAt }: Package) =>
      status === 'collected' && collectedAt
        ? t('packages.collected', { time: formatInlineTime(collectedAt) })
        : t('packages.arrived', { time: formatInlineTime(arrivedAt) }),
  };
}
