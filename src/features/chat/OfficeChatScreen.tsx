import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HomeDetailScreen, useHome } from '@/session';

import { getOfficeChat } from './chats';
import { ChatThread } from './thread/ChatThread';
import { useReadMarkerUpdate } from './unread';
import { useMessages } from './useMessages';

export function OfficeChatScreen() {
  const { t } = useTranslation();
  const { text } = useLocalSearchParams();
  const chat = getOfficeChat(useHome());
  const query = useMessages(chat);
  useReadMarkerUpdate(chat, query);

  return (
    <HomeDetailScreen title={t('chat.office.title')} updatedAt={query.updatedAt}>
      <ChatThread
        key={chat.id}
        chat={chat}
        query={query}
        initialText={typeof text === 'string' ? text : undefined}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('chat.office.emptyTitle'),
          message: t('chat.office.emptyMessage'),
        }}
      />
    </HomeDetailScreen>
  );
}
