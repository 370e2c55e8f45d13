import { DAY_MS, HOUR_MS, MINUTE_MS } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components';
import { useCurrentTime, useDateFormatter } from '@/i18n';

/** "25 min ago" within a day, and the day and time after that. */
export function ContentAge({ createdAt }: { createdAt: number }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const ageMs = useCurrentTime().getTime() - createdAt;

  function formatAge(): string {
    if (ageMs < MINUTE_MS) return t('community.age.now');
    if (ageMs < HOUR_MS) return t('community.age.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
    if (ageMs < DAY_MS) return t('community.age.hours', { hours: Math.floor(ageMs / HOUR_MS) });
    return formatDayAndTime(createdAt);
  }

  return (
    <AppText variant="caption" color="muted">
      {formatAge()}
    </AppText>
  );
}
