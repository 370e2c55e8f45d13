export { InboxBell } from './inbox/InboxBell';
export { PushListener } from './push/PushListener';
