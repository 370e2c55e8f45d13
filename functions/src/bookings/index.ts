import { defineSessionCallable } from '../core/callable';
import { defineWriteTrigger } from '../core/trigger';
import { handleBookingChange } from './booking-changes';
import { cancelBooking, createBooking } from './callables';

export function createBookingFunctions() {
  return {
    createBooking: defineSessionCallable('createBooking', createBooking),
    cancelBooking: defineSessionCallable('cancelBooking', cancelBooking),
    onBookingWritten: defineWriteTrigger('bookings/{bookingId}', handleBookingChange),
  };
}
