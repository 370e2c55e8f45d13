export { FacilitiesScreen as default } from '@/features/bookings/facilities/FacilitiesScreen';
