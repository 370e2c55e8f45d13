export { InviteLinkScreen as default } from '@/features/memberships/InviteLinkScreen';
