import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from './contexts';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsLocked(): boolean {
  const { isLocked } = useRuntime().lockController;
  return useSyncExternalStore(isLocked.subscribe, isLocked.get);
}

/** Whether the app is in the foreground and unlocked. */
export function useIsAppVisible(): boolean {
  const isActive = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  return !useIsLocked() && isActive;
}

/** Whether the resident can see the calling screen now. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsAppVisible() && isFocused;
}
