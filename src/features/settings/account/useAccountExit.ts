import { router } from 'expo-router';

import { goBack } from '@/components';
import { useSession } from '@/session';

/** Returns the Back action of an account screen. Losing the last home removes the screens under it, and Home too. */
export function useAccountExit(): () => void {
  const { selectedHome } = useSession();
  return () => (selectedHome || router.canGoBack() ? goBack() : router.replace('/join-home'));
}
