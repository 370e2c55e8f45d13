import { addDays, getBangkokTime, getDateKey, getFacilityAvailabilityId, HOUR_MS } from '@chaikha/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  createDocuments,
  createResidentWithHome,
  deleteDocument,
  getDocument,
  listDocuments,
  office,
  updateDocument,
  waitForDocument,
} from '@tests/support';
import {
  getDeliveredCount,
  injectFault,
  launchAs,
  openLink,
  pressControl,
  pressHardwareBack,
  scrollListTo,
  setPhoneClock,
  waitForAbsence,
} from '@tests/support/phone';

// The phone's day is ahead of the server's, so that the server accepts its slots at whatever hour the tests run.
const PHONE_DATE_KEY = addDays(getDateKey(Date.now()), 2);
const OVERLAP_MESSAGE = 'Someone has just booked that slot. Choose another.';

function getTime(clockTime: string, dayOffset = 0) {
  return getBangkokTime(addDays(PHONE_DATE_KEY, dayOffset), clockTime);
}

async function createCourt(facilityFields = {}) {
  const resident = await createResidentWithHome();
  const { projectId, unitId, userId } = resident;
  const { id: facilityId } = await office.createFacility({
    projectId,
    name: 'Tennis court',
    openFrom: '17:00',
    ...facilityFields,
  });
  return {
    resident,
    facilityId,
    createBooking: (start: number, fields = {}) =>
      office.createBooking({ facilityId, unitId, userId, start, ...fields }),
    listBookings: () => listDocuments('bookings', { unitId }),
  };
}

async function openCourt(resident: { email: string }) {
  const phone = await launchAs(resident);
  await pressControl('Book');
  await pressControl(/^Open 17:00/);
  return phone;
}

async function requestSlot(clockTime: string) {
  await pressControl(clockTime, 'radio');
  await pressControl('Request booking');
}

// In UTC and in the Americas, 00:30 in Bangkok is still the previous day.
beforeEach(() => setPhoneClock(getTime('00:30')));

describe('the facility page', () => {
  test('four taps from Home create a pending booking and open it', async () => {
    const { resident, listBookings } = await createCourt();
    await launchAs(resident);

    await pressControl('Book');
    await pressControl(/Open 17:00–22:00/);
    await pressControl('19:00', 'radio');
    await pressControl('Request booking');

    expect(await screen.findByText('19:00–20:00')).toBeOnTheScreen();
    const bookings = await listBookings();
    expect(bookings).toMatchObject([{ status: 'pending', userId: resident.userId }]);
    expect(bookings[0].start.toMillis()).toBe(getTime('19:00'));
  });

  test('does not offer a slot that started seconds ago', async () => {
    const { resident } = await createCourt();
    setPhoneClock(getTime('18:00') + 5000);

    await openCourt(resident);

    expect(await screen.findByRole('radio', { name: '19:00' })).toBeEnabled();
    expect(screen.queryByRole('radio', { name: '18:00' })).toBeNull();
  });

  test("a picked date shows its taken slots from one document, without other units' bookings", async () => {
    const { resident, facilityId, createBooking } = await createCourt();
    const otherUnit = await office.createUnit({ projectId: resident.projectId, label: 'B-0407' });
    for (const clockTime of ['17:00', '20:00']) {
      await createBooking(getTime(clockTime, 10), { unitId: otherUnit.id, userId: null });
    }
    const availabilityId = getFacilityAvailabilityId(facilityId, addDays(PHONE_DATE_KEY, 10));
    await waitForDocument(`facilityAvailability/${availabilityId}`, (day) => day.busyIntervals.length === 2);
    await openCourt(resident);
    await screen.findByRole('radio', { name: '17:00' });
    const initialReadCount = getDeliveredCount('facilityAvailability');

    await pressControl('Choose a date');
    fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', getTime('12:00', 10));

    expect(await screen.findByRole('radio', { name: '20:00, taken' })).toBeDisabled();
    expect(getDeliveredCount('facilityAvailability') - initialReadCount).toBe(1);
    expect(getDeliveredCount('bookings')).toBe(0);
  });

  test('a unit at its limit is told why before it chooses a slot, and cannot request one', async () => {
    const { resident, createBooking } = await createCourt({ maxActivePerUnit: 1 });
    await createBooking(getTime('17:00', 3));

    await openCourt(resident);

    expect(await screen.findByText(/has used all its bookings here/)).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 booking left')).toBeOnTheScreen();
    await pressControl('19:00', 'radio');
    await screen.findByText(/19:00–20:00/);
    expect(screen.getByRole('button', { name: 'Request booking' })).toBeDisabled();
  });

  test('a selected slot that is taken meanwhile is explained and cannot be requested', async () => {
    const { resident, createBooking } = await createCourt();
    await openCourt(resident);
    await pressControl('19:00', 'radio');

    await createBooking(getTime('19:20'), { userId: null });

    expect(await screen.findByText(OVERLAP_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '20:00, taken' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Request booking' })).toBeDisabled();
  });

  test('after the server refuses a lost race, another slot can be booked from the same page', async () => {
    const { resident, facilityId, createBooking } = await createCourt();
    const availabilityPath = `facilityAvailability/${getFacilityAvailabilityId(facilityId, PHONE_DATE_KEY)}`;
    await createBooking(getTime('19:00'), { userId: null });
    // Deleting the document reproduces the moment before the trigger publishes the office's booking.
    await waitForDocument(availabilityPath);
    await deleteDocument(availabilityPath);
    await openCourt(resident);

    await requestSlot('19:00');
    await screen.findByText(OVERLAP_MESSAGE);
    await requestSlot('20:00');

    expect(await screen.findByText('20:00–21:00')).toBeOnTheScreen();
  });

  test('offline, a selected slot cannot be requested', async () => {
    const { resident } = await createCourt();
    const phone = await openCourt(resident);
    await pressControl('19:00', 'radio');

    phone.setOnline(false);

    await screen.findByText('Offline');
    expect(screen.getByRole('button', { name: 'Request booking' })).toBeDisabled();
  });
});

describe('a transport fault while booking', () => {
  test.each([
    ['drop_request', /couldn’t reach the server/],
    ['hang', /taking too long/],
  ] as const)('%s shows an error and keeps the slot for a retry', async (fault, expectedMessage) => {
    const { resident, listBookings } = await createCourt();
    await openCourt(resident);
    injectFault('createBooking', fault);

    await requestSlot('19:00');
    await screen.findByText(expectedMessage, {}, { timeout: 60_000 });
    await pressControl('Request booking');

    expect(await screen.findByText('19:00–20:00')).toBeOnTheScreen();
    expect(await listBookings()).toHaveLength(1);
  });

  test('a failure after the resident has left the page is shown where they are', async () => {
    const { resident } = await createCourt();
    await openCourt(resident);
    injectFault('createBooking', 'hang');
    await requestSlot('19:00');

    await pressControl('Back');

    expect(await screen.findByText(/taking too long/, {}, { timeout: 60_000 })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /My Bookings/ })).toBeOnTheScreen();
  });

  test('drop_response ends as one booking, shown as a success', async () => {
    const { resident, listBookings } = await createCourt();
    const phone = await openCourt(resident);
    injectFault('createBooking', 'drop_response');

    await requestSlot('19:00');

    expect(await screen.findByText('19:00–20:00')).toBeOnTheScreen();
    expect(phone.system.playHaptic.mock.calls).toEqual([['success']]);
    expect(await listBookings()).toHaveLength(1);
  });
});

describe('a booking', () => {
  test('is cancelled by its booker after a confirmation', async () => {
    const { resident, createBooking } = await createCourt();
    const booking = await createBooking(getTime('19:00'));
    await launchAs(resident);

    await pressControl(/Tennis court/);
    await pressControl('Cancel booking');
    await pressControl('Yes, cancel');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(await getDocument(`bookings/${booking.id}`)).toMatchObject({ status: 'cancelled' });
  });

  test('keeps its dialog open while the cancellation is in flight', async () => {
    const { resident, createBooking } = await createCourt();
    await createBooking(getTime('19:00'));
    await launchAs(resident);
    await pressControl(/Tennis court/);
    await pressControl('Cancel booking');
    injectFault('cancelBooking', 'hang');
    await pressControl('Yes, cancel');
    await screen.findByRole('button', { name: 'Yes, cancel', busy: true });

    pressHardwareBack();

    expect(screen.getByRole('button', { name: /^Keep/ })).toBeDisabled();
  });

  test('offers no Cancel to a housemate', async () => {
    const { resident, createBooking } = await createCourt();
    await createBooking(getTime('19:00'), { userId: 'housemate' });
    await launchAs(resident);

    await pressControl(/Tennis court/);

    expect(await screen.findByText(/Only the person who booked or the office can cancel/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
  });

  test('offers no Cancel once it has started', async () => {
    const { resident, createBooking } = await createCourt();
    await createBooking(getTime('00:00'));
    await launchAs(resident);

    await pressControl(/Tennis court/);

    expect(await screen.findByText('00:00–01:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
  });

  test('is named after an offline restart, and cannot be cancelled', async () => {
    const { resident, createBooking } = await createCourt();
    await createBooking(getTime('19:00'));
    const phone = await launchAs(resident);
    await phone.waitForStoredText('Tennis court');

    phone.setOnline(false);
    await phone.launch();
    await pressControl(/Tennis court/);

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeDisabled();
  });
});

describe('the lists', () => {
  test("Home shows only today's active bookings, and reads only their facility", async () => {
    const { resident, createBooking } = await createCourt();
    await office.createFacility({ projectId: resident.projectId, name: 'Meeting room' });
    await createBooking(getTime('19:00'));
    await createBooking(getTime('19:00', 1));
    const cancelledBooking = await createBooking(getTime('17:00'));
    await updateDocument(`bookings/${cancelledBooking.id}`, { status: 'cancelled' });

    await launchAs(resident);

    expect(await screen.findByRole('button', { name: /Tennis court/ })).toHaveTextContent(/Today, 19:00–20:00/);
    expect(getDeliveredCount('facilities')).toBe(1);
  });

  test("My Bookings shows the office's reason as soon as it rejects a booking", async () => {
    const { resident, createBooking } = await createCourt();
    const booking = await createBooking(getTime('19:00', 3), { status: 'pending' });
    await launchAs(resident);
    await pressControl('Book');
    await pressControl(/My Bookings/);
    await screen.findByText('Pending');

    await office.rejectBooking({ bookingId: booking.id, rejectReason: 'The net is being replaced.' });

    expect(await screen.findByText('The net is being replaced.')).toBeOnTheScreen();
    await waitForAbsence('Pending');
  });

  test('past bookings load a page at a time, newest first', async () => {
    const { resident, facilityId } = await createCourt();
    const { projectId, unitId } = resident;
    const bookings = Array.from({ length: 25 }, (_, index) => {
      const start = getTime('19:00', -1 - index);
      const interval = { start: new Date(start), end: new Date(start + HOUR_MS) };
      return { projectId, unitId, facilityId, ...interval, status: 'rejected', rejectReason: `Reason ${index}` };
    });
    await createDocuments('bookings', bookings);
    await launchAs(resident);
    await openLink('chaikha:///bookings');

    await pressControl('Past', 'tab');
    await screen.findByText('Reason 0');
    expect(getDeliveredCount('bookings')).toBe(20);

    scrollListTo(1900);
    expect(await screen.findByText('Reason 24')).toBeOnTheScreen();
  });
});
