import { addDays, getBangkokTime, getDateKey, MINUTE_MS } from '@chaikha/domain';

/** Returns the epoch milliseconds of `clockTime` in Bangkok, `dayOffset` days from today. */
export function getDayTime(dayOffset: number, clockTime: string): number {
  return getBangkokTime(addDays(getDateKey(Date.now()), dayOffset), clockTime);
}

/** For events of today, which a fixed clock time could put in the future. */
export function getRecentTime(minuteCount: number): number {
  return Date.now() - minuteCount * MINUTE_MS;
}
