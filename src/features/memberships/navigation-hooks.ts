import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useSession } from '@/session';
import { useClientSelector } from '@/store';

/** Opens Join Home for an invite link that arrived before the user had signed in. */
export function usePendingInvite() {
  const hasPendingInvite = useClientSelector((state) => state.session.pendingInviteCode !== null);
  useEffect(() => {
    if (hasPendingInvite) router.navigate('/join-home');
  }, [hasPendingInvite]);
}

/** Closes the screens of the selected home when its membership ends and another home takes its place. */
export function useEndedHomeExit() {
  const { memberships, selectedHome } = useSession();
  const previousHomeId = useRef(selectedHome?.id);

  useEffect(() => {
    const hasEnded = !memberships.some(({ id }) => id === previousHomeId.current);
    previousHomeId.current = selectedHome?.id;
    if (hasEnded && selectedHome) router.dismissTo('/');
  }, [memberships, selectedHome]);
}
