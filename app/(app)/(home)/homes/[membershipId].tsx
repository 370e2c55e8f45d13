export { MembershipScreen as default } from '@/features/settings/homes/MembershipScreen';
