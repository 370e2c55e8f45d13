import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@chaikha/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { pendingInviteCodeChanged, useClientDispatch, useClientSelector } from '@/store';

import { NotFoundScreen } from './NotFoundScreen';

/** Handles `chaikha://join/CODE`. The code only prefills Join Home: a link must not join a home without a tap. */
export function InviteLinkScreen() {
  const inviteCode = normalizeInviteCode(useLocalSearchParams<{ code: string }>().code);
  const isWellFormed = inviteCode.length === INVITE_CODE_LENGTH;
  const dispatch = useClientDispatch();
  const isSignedIn = useClientSelector((state) => state.session.identity !== null);

  useEffect(() => {
    if (!isWellFormed) return;
    dispatch(pendingInviteCodeChanged(inviteCode));
    router.dismissTo(isSignedIn ? '/join-home' : '/welcome');
  }, [dispatch, inviteCode, isSignedIn, isWellFormed]);

  return isWellFormed ? null : <NotFoundScreen />;
}
