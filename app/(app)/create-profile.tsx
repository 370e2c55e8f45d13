export { CreateProfileScreen as default } from '@/features/auth/CreateProfileScreen';
