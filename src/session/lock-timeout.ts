import { MINUTE_MS } from '@chaikha/domain';

const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;
/** Allows for the small corrections of network time synchronisation. */
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export interface ClockReading {
  /** Counts the time that the phone sleeps, but the user can set it. */
  wallTime: number;
  /** Cannot be set, but stops while the phone sleeps, as does expo-device's uptime. */
  monotonicTime: number;
}

export function readClocks(): ClockReading {
  return { wallTime: Date.now(), monotonicTime: performance.now() };
}

/**
 * Whether the timeout has elapsed between `start` and `end`, or the wall clock was set back in between. A change
 * smaller than the time that the phone slept cannot be detected.
 */
export function hasLockTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallDurationMs = end.wallTime - start.wallTime;
  const monotonicDurationMs = end.monotonicTime - start.monotonicTime;
  const wasClockSetBack = wallDurationMs < monotonicDurationMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wallDurationMs >= LOCK_TIMEOUT_MS || wasClockSetBack;
}
