import { runAction } from '../api.js';
import { createCaption, createChip, createElement, createPhotos, createText } from '../components.js';
import { PHOTOS_FIELD } from '../fields.js';
import { formatTime } from '../format.js';
import { createForm } from '../forms.js';

// Reusing each chat's form keeps its draft and chosen photos when the section reloads.
const composersByChatId = new Map();

function getComposer(chat) {
  if (!composersByChatId.has(chat.id)) {
    const composer = createForm({
      fields: [
        { name: 'text', label: 'Message', rows: 2, required: false },
        { ...PHOTOS_FIELD, isHalfWidth: true },
      ],
      submitLabel: 'Send',
      onSubmit: (values) => chat.sendMessage(values).then(() => 'Message sent.'),
      onSuccess: () => composer.reset(),
    });
    composersByChatId.set(chat.id, composer);
  }
  return composersByChatId.get(chat.id);
}

function createChatLink(chat, isSelected) {
  const lastMessage = chat.messages.at(-1);
  return createElement(
    'a',
    { href: `#chats/${chat.id}`, ariaCurrent: String(isSelected) },
    createElement('strong', {}, chat.title),
    chat.isPrivate && lastMessage?.senderType === 'resident' && createChip('waiting'),
    createCaption(lastMessage ? lastMessage.text || 'Photo' : 'No messages'),
  );
}

function createMessage({ senderType, authorName, text, photoKeys, createdAt, hidden }) {
  return createElement(
    'article',
    { className: senderType === 'office' ? 'message office' : 'message' },
    createCaption([`${authorName} · ${formatTime(createdAt)}`, hidden && createChip('hidden')]),
    createText(text),
    createPhotos(photoKeys),
  );
}

function createMessageList(messages) {
  const emptyNotice = messages.length === 0 && createElement('p', { className: 'empty' }, 'No messages yet.');
  return createElement('div', { className: 'messages' }, emptyNotice, messages.map(createMessage).reverse());
}

function getLastMessageTime(chat) {
  return chat.messages.at(-1)?.createdAt ?? 0;
}

export function renderChats({ roomMessages, threads }, { projectId, itemId }) {
  const room = {
    id: projectId,
    title: 'Chat room',
    messages: roomMessages,
    sendMessage: (values) => runAction('sendRoomMessage', { projectId, ...values }),
  };
  const privateChats = threads.map(({ member, messages }) => ({
    id: member.id,
    title: `${member.unitLabel} · ${member.displayName}`,
    isPrivate: true,
    messages,
    sendMessage: (values) => runAction('sendOfficeMessage', { membershipId: member.id, ...values }),
  }));
  const chats = [room, ...privateChats.sort((first, second) => getLastMessageTime(second) - getLastMessageTime(first))];
  const selectedChat = chats.find((chat) => chat.id === itemId) ?? room;

  return [
    createElement(
      'section',
      { className: 'card chat' },
      createElement(
        'div',
        { className: 'threads' },
        chats.map((chat) => createChatLink(chat, chat === selectedChat)),
      ),
      createElement(
        'div',
        { className: 'conversation' },
        createMessageList(selectedChat.messages),
        getComposer(selectedChat),
      ),
    ),
  ];
}
