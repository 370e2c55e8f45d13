export { OutboxSender } from './outbox/OutboxSender';
export { useOfficeChatUnreadCount } from './unread';
