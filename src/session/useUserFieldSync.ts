import type { User } from '@chaikha/domain';
import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/api';

import { useSession } from './contexts';
import { useUserUpdater } from './queries';

/** Copies a setting of this phone to the account's `field`. */
export function useUserFieldSync<Field extends 'locale' | 'lockMode'>(field: Field, value: User[Field]) {
  const isOnline = useIsOnline();
  const { user } = useSession();
  const updateUser = useUserUpdater();

  // Not triggered by `user`: two phones with different settings would overwrite each other forever.
  const storeValue = useEffectEvent(() => {
    // A failed write is repeated at the next launch or reconnection.
    if (user[field] !== value) void Promise.allSettled([updateUser({ [field]: value })]);
  });

  useEffect(() => {
    if (isOnline) storeValue();
  }, [value, isOnline]);
}
