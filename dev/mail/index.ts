export { type InboxMessage, type MailInbox, startMailInbox } from './inbox';
