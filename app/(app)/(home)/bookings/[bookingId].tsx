export { BookingScreen as default } from '@/features/bookings/my-bookings/BookingScreen';
