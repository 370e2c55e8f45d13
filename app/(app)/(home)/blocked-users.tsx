export { BlockedUsersScreen as default } from '@/features/moderation/BlockedUsersScreen';
