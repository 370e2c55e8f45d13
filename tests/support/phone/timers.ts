const timers = new Set<ReturnType<typeof setTimeout>>();

/** The Firebase SDK leaves retry timers behind, which would keep Jest's worker alive. */
export function trackTimers() {
  const nativeSetTimeout = setTimeout;
  const setTrackedTimeout = (...args: Parameters<typeof setTimeout>) => {
    const timer = nativeSetTimeout(...args);
    timers.add(timer);
    return timer;
  };
  globalThis.setTimeout = Object.assign(setTrackedTimeout, nativeSetTimeout);
}

export function clearTimers() {
  timers.forEach(clearTimeout);
}

const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
] as const;

/** Sets the phone's clock to `time` until the test ends. It keeps running from there. */
export function setPhoneClock(time: number) {
  jest.useFakeTimers({ now: time, advanceTimers: true, doNotFake: [...REAL_TIMER_APIS] });
}
