export { PrivacyScreen as default } from '@/features/auth/PrivacyScreen';
