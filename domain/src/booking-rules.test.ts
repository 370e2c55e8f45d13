import fc from 'fast-check';

import { countActiveBookings, getBookingRefusal, isBookingCancellable, listSlots } from './booking-rules';
import type { Facility } from './bookings';
import { addDays, formatClockTime, getBangkokTime, MINUTE_MS } from './dates';

const TODAY = '2027-01-10';
const CURRENT_TIME = new Date(getBangkokTime(TODAY, '12:10'));
const FACILITY: Facility = {
  id: 'court',
  projectId: 'project',
  name: 'Court',
  slotMinutes: 30,
  openFrom: '06:00',
  openTo: '22:00',
  maxAdvanceDays: 7,
  maxActivePerUnit: 2,
};
const BUSY_INTERVAL = { start: getBangkokTime(TODAY, '18:00'), end: getBangkokTime(TODAY, '19:00') };
const STATE = { facility: FACILITY, busyIntervals: [BUSY_INTERVAL], activeBookingCount: 0, currentTime: CURRENT_TIME };

function listSlotTimes(facilityFields: Partial<Facility>, dateKey = '2027-01-11'): string[] {
  const slots = listSlots({ ...STATE, facility: { ...FACILITY, ...facilityFields }, dateKey });
  return slots.map((slot) => formatClockTime(slot.start));
}

test.each([
  [TODAY, '12:00', 'booking_in_past'],
  [TODAY, '12:30', null],
  [TODAY, '17:30', null],
  [TODAY, '18:30', 'booking_overlap'],
  [TODAY, '19:00', null],
  [TODAY, '19:10', 'booking_off_grid'],
  [TODAY, '22:00', 'booking_outside_hours'],
  ['2027-01-11', '05:30', 'booking_outside_hours'],
  ['2027-01-17', '21:30', null],
  ['2027-01-18', '06:00', 'booking_too_far_ahead'],
])('a booking on %s at %s has the refusal %s', (dateKey, clockTime, expectedRefusal) => {
  expect(getBookingRefusal({ ...STATE, start: getBangkokTime(dateKey, clockTime) })).toBe(expectedRefusal);
});

test('refuses a unit that holds maxActivePerUnit bookings', () => {
  const start = getBangkokTime(TODAY, '19:00');

  expect(getBookingRefusal({ ...STATE, start, activeBookingCount: 2 })).toBe('booking_limit_reached');
});

test('lists the slot that ends at 24:00', () => {
  expect(listSlotTimes({ openFrom: '23:00', openTo: '24:00' })).toEqual(['23:00', '23:30']);
});

test('omits a slot that would end after closing', () => {
  expect(listSlotTimes({ openTo: '10:00', slotMinutes: 90 })).toEqual(['06:00', '07:30']);
});

test('omits the slots that have started', () => {
  expect(listSlotTimes({ openTo: '13:30' }, TODAY)).toEqual(['12:30', '13:00']);
});

test('lists no slot after the last bookable day', () => {
  expect(listSlotTimes({}, '2027-01-18')).toEqual([]);
});

test('marks the slots that a busy interval overlaps', () => {
  const takenSlots = listSlots({ ...STATE, dateKey: TODAY }).filter((slot) => slot.isTaken);

  expect(takenSlots.map((slot) => formatClockTime(slot.start))).toEqual(['18:00', '18:30']);
});

test("counts only the facility's pending and approved bookings that have not ended", () => {
  const booking = { facilityId: 'court', status: 'pending', end: CURRENT_TIME.getTime() + 1 } as const;
  const bookings = [
    booking,
    { ...booking, status: 'approved' },
    { ...booking, status: 'rejected' },
    { ...booking, status: 'cancelled' },
    { ...booking, facilityId: 'pool' },
    { ...booking, end: CURRENT_TIME.getTime() },
  ] as const;

  expect(countActiveBookings(bookings, 'court', CURRENT_TIME)).toBe(2);
});

test('a booking is cancellable until its start', () => {
  expect(isBookingCancellable({ status: 'approved', start: CURRENT_TIME.getTime() + 1 }, CURRENT_TIME)).toBe(true);
  expect(isBookingCancellable({ status: 'approved', start: CURRENT_TIME.getTime() }, CURRENT_TIME)).toBe(false);
});

test('offers exactly the slots that the rule accepts', () => {
  const STEP_MINUTES = 5;
  const STEPS_PER_DAY = 288;
  const getStepTime = (dateKey: string, stepIndex: number) =>
    getBangkokTime(dateKey) + stepIndex * STEP_MINUTES * MINUTE_MS;
  const stepArbitrary = fc.nat(STEPS_PER_DAY);
  const clockTimeArbitrary = stepArbitrary.map((stepIndex) =>
    stepIndex === STEPS_PER_DAY ? '24:00' : formatClockTime(getStepTime(TODAY, stepIndex)),
  );

  fc.assert(
    fc.property(
      fc.record({
        clockTimes: fc.tuple(clockTimeArbitrary, clockTimeArbitrary),
        slotMinutes: fc.constantFrom(15, 25, 30, 45, 60, 90, 240),
        maxAdvanceDays: fc.nat(3),
        dayOffset: fc.integer({ min: -1, max: 3 }),
        currentStep: stepArbitrary,
        busySteps: fc.array(fc.tuple(stepArbitrary, fc.integer({ min: 1, max: 40 })), { maxLength: 5 }),
      }),
      ({ clockTimes, slotMinutes, maxAdvanceDays, dayOffset, currentStep, busySteps }) => {
        const [openFrom, openTo] = clockTimes.sort();
        const dateKey = addDays(TODAY, dayOffset);
        const state = {
          facility: { ...FACILITY, openFrom, openTo, slotMinutes, maxAdvanceDays },
          currentTime: new Date(getStepTime(TODAY, currentStep)),
          busyIntervals: busySteps.map(([stepIndex, stepCount]) => ({
            start: getStepTime(dateKey, stepIndex),
            end: getStepTime(dateKey, stepIndex + stepCount),
          })),
        };

        const offeredSlots = listSlots({ ...state, dateKey }).filter((slot) => !slot.isTaken);

        const acceptedStarts = Array.from({ length: STEPS_PER_DAY }, (_, index) => getStepTime(dateKey, index)).filter(
          (start) => getBookingRefusal({ ...state, start, activeBookingCount: 0 }) === null,
        );
        expect(offeredSlots.map((slot) => slot.start)).toEqual(acceptedStarts);
      },
    ),
    { seed: 4, numRuns: 200 },
  );
});
