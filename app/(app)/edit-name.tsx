export { EditNameScreen as default } from '@/features/settings/account/EditNameScreen';
