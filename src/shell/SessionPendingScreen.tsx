import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@/api';
import { DetailScreen, IconButton, OverlayHost, QueryPlaceholder, ScrollContent, SkeletonDetail } from '@/components';
import { SignOutDialog } from '@/session';

/** Shown after a sign-in, until the profile and the homes have loaded for the first time. */
export function SessionPendingScreen({ query }: { query: QueryResult<unknown> }) {
  const { t } = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const signOutButton = (
    <IconButton
      icon="log-out-outline"
      variant="onHeader"
      accessibilityLabel={t('auth.signOut.action')}
      onPress={() => setIsSigningOut(true)}
    />
  );

  return (
    <OverlayHost>
      <DetailScreen title={t('common.appName')} onBack={null} headerAction={signOutButton}>
        <ScrollContent>
          <QueryPlaceholder query={query} skeleton={<SkeletonDetail />} />
        </ScrollContent>
        <SignOutDialog isVisible={isSigningOut} onDismiss={() => setIsSigningOut(false)} />
      </DetailScreen>
    </OverlayHost>
  );
}
