import {
  type Facility,
  formatBangkokTime,
  formatClockTime,
  getBangkokTime,
  getDateKey,
  type Interval,
  type Locale,
} from '@chaikha/domain';
import type { TFunction } from 'i18next';

import type { IconName } from '@/components';

// A facility has no type field, so its icon follows the words that offices use in its name.
const ICON_PATTERNS: [pattern: RegExp, icon: IconName][] = [
  [/tennis|badminton|squash|เทนนิส|แบดมินตัน|สควอช/i, 'tennisball-outline'],
  [/court|สนาม/i, 'basketball-outline'],
  [/swim|สระ/i, 'water-outline'],
  [/gym|fitness|ฟิตเนส/i, 'barbell-outline'],
  [/barbecue|bbq|บาร์บีคิว/i, 'flame-outline'],
  [/meeting|working|ประชุม|อเนกประสงค์/i, 'people-outline'],
];

export function getFacilityIcon(facilityName: string): IconName {
  return ICON_PATTERNS.find(([pattern]) => pattern.test(facilityName))?.[1] ?? 'calendar-outline';
}

export function formatOpeningHours({ openFrom, openTo, slotMinutes }: Facility, t: TFunction): string {
  return t('bookings.facilities.hours', { openFrom, openTo, slotMinutes });
}

/** "19:00–20:00". The midnight that ends the day is "24:00", and a later end names its date. */
export function formatTimeRange({ start, end }: Interval, locale: Locale): string {
  const dayEnd = getBangkokTime(getDateKey(start), '24:00');
  const endText = end === dayEnd ? '24:00' : formatBangkokTime(end, locale, end > dayEnd ? 'D MMM HH:mm' : 'HH:mm');
  return `${formatClockTime(start)}–${endText}`;
}

/** "Mon 11 Jan, 19:00–20:00". */
export function formatInterval(interval: Interval, locale: Locale, t: TFunction): string {
  const day = formatBangkokTime(interval.start, locale, `${getWeekdayTemplate(locale)} D MMM`);
  return t('common.dayAndTime', { day, time: formatTimeRange(interval, locale) });
}

/** The dayjs token of an abbreviated weekday. In Thai, `ddd` is the whole word. */
export function getWeekdayTemplate(locale: Locale): string {
  return locale === 'th' ? 'dd' : 'ddd';
}
