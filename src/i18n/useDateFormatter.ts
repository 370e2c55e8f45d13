import {
  addDays,
  formatBangkokTime,
  formatClockTime,
  formatFullDate,
  formatPeriod,
  getDateKey,
  type Instant,
} from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { useLocale } from './instance';
import { useCurrentTime } from './useCurrentTime';

/** Formats in Bangkok time and the reader's language. */
export function useDateFormatter() {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = getDateKey(useCurrentTime());

  /** "15 Jan", with the year when it is not the current one. */
  function formatShortDate(time: Instant): string {
    const isCurrentYear = getDateKey(time).slice(0, 4) === today.slice(0, 4);
    return isCurrentYear ? formatBangkokTime(time, locale, 'D MMM') : formatFullDate(time, locale);
  }

  /** "Today", "Yesterday", "Tomorrow", or the short date. */
  function formatDay(time: Instant): string {
    const dateKey = getDateKey(time);
    if (dateKey === today) return t('common.today');
    if (dateKey === addDays(today, -1)) return t('common.yesterday');
    if (dateKey === addDays(today, 1)) return t('common.tomorrow');
    return formatShortDate(time);
  }

  return {
    formatShortDate,
    formatDay,
    /** "Today, 08:52". */
    formatDayAndTime: (time: Instant) => t('common.dayAndTime', { day: formatDay(time), time: formatClockTime(time) }),
    /** "10 Jan 2027". */
    formatFullDate: (time: Instant) => formatFullDate(time, locale),
    /** "January 2027". */
    formatPeriod: (period: string) => formatPeriod(period, locale),
  };
}
