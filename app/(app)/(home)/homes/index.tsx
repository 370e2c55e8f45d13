export { HomesScreen as default } from '@/features/settings/homes/HomesScreen';
