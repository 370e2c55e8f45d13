import { MINUTE_MS } from '@chaikha/domain';

const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;
/** Allows for the small corrections of network time synchronisation. */
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export interface ClockReading {
  /** Counts the time that the phone sleeps, but the user can set it. */
  wallTime: number;
  /** Cannot be set, but may stop while the phone sleeps. */
  monotonicTime: number;
}

export function readClocks(): ClockReading {
  return { wallTime: Date.now(), monotonicTime: performance.now() };
}

/** Whether the timeout has elapsed between two readings, or the wall clock was set back and cannot tell. */
export function hasLockTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallDurationMs = end.wallTime - start.wallTime;
  const monotonicDurationMs = end.monotonicTime - start.monotonicTime;
  const wasClockSetBack = wallDurationMs < monotonicDurationMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wallDurationMs >= LOCK_TIMEOUT_MS || wasClockSetBack;
}
