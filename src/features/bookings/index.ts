export { BookingRow } from './my-bookings/BookingRow';
export { useTodayBookings } from './queries';
