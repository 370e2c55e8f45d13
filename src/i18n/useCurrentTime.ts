import { MINUTE_MS } from '@chaikha/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;

function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const notifyListeners = () => listeners.forEach((listener) => listener());
  function scheduleTick() {
    timer = setTimeout(
      () => {
        notifyListeners();
        scheduleTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function subscribeToClock(listener: () => void) {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

function getMinuteStart(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The start of the current minute. The caller renders again every minute and on return to the foreground. */
export function useCurrentTime(): Date {
  return new Date(useSyncExternalStore(subscribeToClock, getMinuteStart));
}
