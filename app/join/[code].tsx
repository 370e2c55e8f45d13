export { InviteLinkScreen as default } from '@/shell/InviteLinkScreen';
