export { PickupScreen as default } from '@/features/packages/pickup/PickupScreen';
