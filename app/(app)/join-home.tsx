export { JoinHomeScreen as default } from '@/features/memberships/JoinHomeScreen';
