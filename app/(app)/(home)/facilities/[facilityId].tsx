export { FacilityScreen as default } from '@/features/bookings/facilities/FacilityScreen';
