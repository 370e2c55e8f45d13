import { Stack } from 'expo-router';

import { AppStack, OverlayHost } from '@/components';
import { OutboxSender } from '@/features/chat';
import { useEndedHomeExit, usePendingInvite } from '@/features/memberships';
import { BlockSender } from '@/features/moderation';
import { PushListener } from '@/features/notifications';
import { HomeContext, useSession } from '@/session';

export const unstable_settings = { anchor: '(tabs)' };

export default function HomeLayout() {
  const { selectedHome } = useSession();
  usePendingInvite();
  useEndedHomeExit();
  if (!selectedHome) return null;

  return (
    <HomeContext value={selectedHome}>
      <OverlayHost>
        <AppStack>
          <Stack.Screen name="(tabs)" />
        </AppStack>
        <OutboxSender />
        <BlockSender />
        <PushListener />
      </OverlayHost>
    </HomeContext>
  );
}
