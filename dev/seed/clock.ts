import { addDays, getBangkokTime, getDateKey, MINUTE_MS } from '@chaikha/domain';

/** Every seeded time is relative to this one, so that the records agree when midnight passes during the seed. */
export const SEED_TIME = Date.now();

/** Returns the epoch milliseconds of `clockTime` in Bangkok, `dayOffset` days from today. */
export function getTimeOnDay(dayOffset: number, clockTime: string): number {
  return getBangkokTime(addDays(getDateKey(SEED_TIME), dayOffset), clockTime);
}

/** For the most recent events, which a fixed clock time could put in the future. */
export function getTimeMinutesAgo(minuteCount: number): number {
  return SEED_TIME - minuteCount * MINUTE_MS;
}
