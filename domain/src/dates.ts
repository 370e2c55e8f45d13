import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/th';
import buddhistEra from 'dayjs/plugin/buddhistEra';
import utc from 'dayjs/plugin/utc';

import type { Locale } from './fields';

dayjs.extend(utc);
dayjs.extend(buddhistEra);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const BANGKOK_OFFSET_MINUTES = 420;
export const BANGKOK_TIME_ZONE = 'Asia/Bangkok';

/** A Date or epoch milliseconds. */
export type Instant = Date | number;

// A UTC value shifted by the fixed offset. dayjs's utcOffset() goes through the host's zone and is wrong by an hour
// around that zone's daylight-saving changes.
function shiftToBangkokTime(time: Instant): Dayjs {
  return dayjs.utc(time).add(BANGKOK_OFFSET_MINUTES, 'minute');
}

/** Returns the Bangkok calendar date of `time` as `YYYY-MM-DD`. */
export function getDateKey(time: Instant): string {
  return shiftToBangkokTime(time).format('YYYY-MM-DD');
}

export function getBangkokHour(time: Instant): number {
  return shiftToBangkokTime(time).hour();
}

/** Returns the epoch milliseconds of `clockTime` (`HH:mm`, up to `24:00`) on `dateKey` in Bangkok. */
export function getBangkokTime(dateKey: string, clockTime = '00:00'): number {
  return Date.parse(`${dateKey}T00:00:00+07:00`) + parseClockMinutes(clockTime) * MINUTE_MS;
}

/** Converts `HH:mm` to minutes after midnight. */
export function parseClockMinutes(clockTime: string): number {
  const [hours = 0, minutes = 0] = clockTime.split(':').map(Number);
  return hours * 60 + minutes;
}

export function addDays(dateKey: string, dayCount: number): string {
  return dayjs.utc(dateKey).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Adds months to a `YYYY-MM` period. */
export function addMonths(period: string, monthCount: number): string {
  return dayjs.utc(`${period}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** Formats with a dayjs `template` in Bangkok time. In Thai, `YYYY` is the Buddhist year. */
export function formatBangkokTime(time: Instant, locale: Locale, template: string): string {
  return shiftToBangkokTime(time)
    .locale(locale)
    .format(locale === 'th' ? template.replace('YYYY', 'BBBB') : template);
}

export function formatClockTime(time: Instant): string {
  return shiftToBangkokTime(time).format('HH:mm');
}

export function formatFullDate(time: Instant, locale: Locale): string {
  return formatBangkokTime(time, locale, 'D MMM YYYY');
}

/** Formats a `YYYY-MM` period as "January 2027". */
export function formatPeriod(period: string, locale: Locale): string {
  return formatBangkokTime(getBangkokTime(`${period}-01`), locale, 'MMMM YYYY');
}
