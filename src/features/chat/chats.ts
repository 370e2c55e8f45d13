import { getOfficeChatId, getRoomChatId, type Membership } from '@chaikha/domain';

export interface Chat {
  id: string;
  /** Also the media kind of the chat's photos. */
  kind: 'office_chat' | 'room_chat';
  /** The unit or project whose cached data the chat is erased with. */
  scopeId: string;
}

export function getOfficeChat(home: Membership): Chat {
  return { id: getOfficeChatId(home.id), kind: 'office_chat', scopeId: home.unitId };
}

export function getRoomChat({ projectId }: Membership): Chat {
  return { id: getRoomChatId(projectId), kind: 'room_chat', scopeId: projectId };
}
