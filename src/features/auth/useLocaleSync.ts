import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/api';
import { useLocale } from '@/i18n';
import { useSession, useUserUpdater } from '@/session';

/** Copies this phone's language to the account, where it sets the language of e-mail. */
export function useLocaleSync() {
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { user } = useSession();
  const updateUser = useUserUpdater();

  // Not triggered by user.locale: two phones in different languages would overwrite each other forever.
  const storeLocale = useEffectEvent(() => {
    // A failed write is repeated at the next launch.
    if (user.locale !== locale) void Promise.allSettled([updateUser({ locale })]);
  });

  useEffect(() => {
    if (isOnline) storeLocale();
  }, [locale, isOnline]);
}
