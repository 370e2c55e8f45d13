import { useTranslation } from 'react-i18next';

import { getRoomChat } from '@/features/chat/chats';
import { ChatThread } from '@/features/chat/thread/ChatThread';
import { useMessages } from '@/features/chat/useMessages';
import { useUnblockedContent } from '@/features/moderation/content-queries';
import { useHome } from '@/session';

import { CommunityFrame } from './CommunityFrame';

export function RoomTab() {
  const { t } = useTranslation();
  const home = useHome();
  const chat = getRoomChat(home);
  const query = useUnblockedContent(useMessages(chat));

  return (
    <CommunityFrame updatedAt={query.updatedAt}>
      <ChatThread
        chat={chat}
        query={query}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('chat.room.emptyTitle'),
          message: t('chat.room.emptyMessage', { project: home.projectName }),
        }}
      />
    </CommunityFrame>
  );
}
