import { getOfficeChatId } from '@chaikha/domain';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/services';
import { useHome, useIsAppVisible } from '@/session';

import { OFFICE_CHAT_PATH } from '../links';
import { NotificationOpener } from '../NotificationOpener';
import { useReadActions, useUnreadChatNotifications } from '../queries';
import { PermissionPrompt } from './PermissionPrompt';
import { usePushAlerts } from './usePushAlerts';

function useVisibleChatId(): string | null {
  const { id: membershipId } = useHome();
  const isChatOpen = usePathname() === OFFICE_CHAT_PATH;
  return useIsAppVisible() && isChatOpen ? getOfficeChatId(membershipId) : null;
}

/** While mounted, marks the notifications of the chat's messages read. */
function ChatNotificationReader({ chatId }: { chatId: string }) {
  const { data: notifications, isLive } = useUnreadChatNotifications(chatId);
  const markRead = useEffectEvent(useReadActions().markRead);

  useEffect(() => {
    if (isLive && notifications?.length) void Promise.allSettled([markRead(notifications)]);
  }, [notifications, isLive]);

  return null;
}

/** Mount once, inside the home layout. The session controller unregisters the device at sign-out. */
export function PushListener() {
  const { pushGateway } = useServices();
  const visibleChatId = useVisibleChatId();
  const [tap, setTap] = useState<{ payload: unknown } | null>(null);

  usePushAlerts(visibleChatId);
  useEffect(() => pushGateway.onTap((payload) => setTap({ payload })), [pushGateway]);

  return (
    <>
      <PermissionPrompt />
      {visibleChatId && <ChatNotificationReader chatId={visibleChatId} />}
      {tap && <NotificationOpener payload={tap.payload} onDone={() => setTap(null)} />}
    </>
  );
}
