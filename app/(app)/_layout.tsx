import { Stack } from 'expo-router';

import { AppStack, OverlayHost } from '@/components';
import { useLockMode } from '@/features/lock';
import { useLocale } from '@/i18n';
import { SessionProvider, useSession, useUserFieldSync } from '@/session';
import { SessionPendingScreen } from '@/shell/SessionPendingScreen';
import { useClientSelector } from '@/store';

/** A false guard sends the user to the first screen that remains: the profile form, then Join Home. */
function AccountStack() {
  const { user, selectedHome } = useSession();
  const hasProfile = user.displayName !== '';
  useUserFieldSync('locale', useLocale());
  useUserFieldSync('lockMode', useLockMode());

  return (
    <OverlayHost>
      <AppStack>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="create-profile" />
        </Stack.Protected>
        <Stack.Protected guard={hasProfile}>
          <Stack.Protected guard={selectedHome !== undefined}>
            <Stack.Screen name="(home)" />
          </Stack.Protected>
          <Stack.Screen name="join-home" />
        </Stack.Protected>
      </AppStack>
    </OverlayHost>
  );
}

export default function AppLayout() {
  const identity = useClientSelector((state) => state.session.identity);
  if (!identity) return null;

  return (
    <SessionProvider identity={identity} renderPending={(query) => <SessionPendingScreen query={query} />}>
      <AccountStack />
    </SessionProvider>
  );
}
