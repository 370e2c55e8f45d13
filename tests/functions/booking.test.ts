import { addDays, getBangkokTime, getDateKey, getFacilityAvailabilityId, HOUR_MS } from '@chaikha/domain';

import { allowConsoleMessage } from '../support/console-guard';
import { createId } from '../support/ids';
import {
  captureChange,
  createDocument,
  findDocuments,
  readDocument,
  removeDocument,
  writeDocument,
} from './support/documents';
import { runTrigger } from './support/handlers';
import { createMember, createNeighbour, type Member } from './support/members';
import { listNotifications } from './support/records';
import { expectRaceOutcome, expectRefusal } from './support/refusals';

const TODAY = getDateKey(Date.now());
const BOOKING_DAY = addDays(TODAY, 2);
const NEXT_DAY = addDays(TODAY, 3);

function getTime(clockTime: string, dateKey = BOOKING_DAY): Date {
  return new Date(getBangkokTime(dateKey, clockTime));
}

async function createFacilityWithMember(facilityFields = {}) {
  const member = await createMember();
  const { projectId } = member;
  const { id: facilityId } = await createDocument('facilities', {
    projectId,
    name: 'Badminton court',
    slotMinutes: 30,
    openFrom: '06:00',
    openTo: '22:00',
    maxAdvanceDays: 7,
    maxActivePerUnit: 2,
    ...facilityFields,
  });

  return {
    member,
    facilityId,
    async bookSlot(start: Date, booker: Member = member, id = createId()) {
      const path = `bookings/${id}`;
      const input = { bookingId: id, facilityId, unitId: booker.unitId, start: start.toISOString() };
      return { id, path, change: await captureChange(path, () => booker.callFunction('createBooking', input)) };
    },
    writeOfficeBooking(start: Date, end: Date, fields = {}) {
      const booking = { projectId, facilityId, unitId: 'other', userId: null, start, end, status: 'approved' };
      return createDocument('bookings', { ...booking, ...fields });
    },
    async readBusyStarts(dateKey = BOOKING_DAY): Promise<Date[]> {
      const availability = await readDocument(`facilityAvailability/${getFacilityAvailabilityId(facilityId, dateKey)}`);
      return availability?.busyIntervals.map(({ start }) => start.toDate()) ?? [];
    },
  };
}

describe('createBooking', () => {
  test('creates a pending booking of one slot', async () => {
    const { member, bookSlot } = await createFacilityWithMember();

    const booking = (await readDocument((await bookSlot(getTime('18:00'))).path))!;

    expect(booking).toMatchObject({ status: 'pending', userId: member.userId, projectId: member.projectId });
    expect(booking.end.toDate()).toEqual(getTime('18:30'));
  });

  test('publishes the taken slot without its booker', async () => {
    const { member, facilityId, bookSlot } = await createFacilityWithMember();

    const { start, end } = (await readDocument((await bookSlot(getTime('18:00'))).path))!;

    expect(await readDocument(`facilityAvailability/${facilityId}_${BOOKING_DAY}`)).toEqual({
      projectId: member.projectId,
      busyIntervals: [{ start, end }],
    });
  });

  test.each([
    ['booking_in_past', getTime('18:00', addDays(TODAY, -1))],
    ['booking_in_past', new Date('0000-01-01T00:00:00Z')],
    ['booking_too_far_ahead', getTime('18:00', addDays(TODAY, 9))],
    ['booking_too_far_ahead', new Date('9999-12-31T23:30:00Z')],
    ['booking_outside_hours', getTime('22:00')],
    ['booking_off_grid', getTime('18:10')],
  ])('refuses with %s at %p', async (reason, start) => {
    const { bookSlot } = await createFacilityWithMember();

    await expectRefusal(bookSlot(start), reason);
  });

  test.each([{ projectId: 'other' }, { slotMinutes: 0 }])('does not find a facility with %j', async (fields) => {
    allowConsoleMessage(/is malformed/);
    const { bookSlot } = await createFacilityWithMember(fields);

    await expectRefusal(bookSlot(getTime('18:00')), 'not_found');
  });

  test("refuses a unit that is not the caller's", async () => {
    const { member, bookSlot } = await createFacilityWithMember();

    await expectRefusal(bookSlot(getTime('18:00'), { ...member, unitId: 'other' }), 'not_a_member');
  });

  test('with 18:00 to 19:00 taken, refuses 18:30 and accepts 19:00', async () => {
    const { bookSlot, writeOfficeBooking } = await createFacilityWithMember();
    await writeOfficeBooking(getTime('18:00'), getTime('19:00'));

    await expectRefusal(bookSlot(getTime('18:30')), 'booking_overlap');
    await expect(bookSlot(getTime('19:00'))).resolves.toBeDefined();
  });

  test('refuses a slot under an off-grid office booking that began days earlier', async () => {
    const { bookSlot, writeOfficeBooking } = await createFacilityWithMember();
    await writeOfficeBooking(getTime('09:00', TODAY), getTime('06:05'));

    await expectRefusal(bookSlot(getTime('06:00')), 'booking_overlap');
  });

  test('a slot that ends at 24:00 leaves the next day free', async () => {
    const { bookSlot, readBusyStarts } = await createFacilityWithMember({ openTo: '24:00' });

    await runTrigger('onBookingWritten', (await bookSlot(getTime('23:30'))).change);

    expect([await readBusyStarts(), await readBusyStarts(NEXT_DAY)]).toEqual([[getTime('23:30')], []]);
  });

  test("a housemate's booking counts toward the limit", async () => {
    const { member, bookSlot } = await createFacilityWithMember({ maxActivePerUnit: 1 });
    await bookSlot(getTime('18:00'), await createMember(member));

    await expectRefusal(bookSlot(getTime('19:00')), 'booking_limit_reached');
  });

  test('ended and rejected bookings do not count toward the limit', async () => {
    const { member, bookSlot, writeOfficeBooking } = await createFacilityWithMember({ maxActivePerUnit: 1 });
    const { unitId } = member;
    await writeOfficeBooking(new Date(Date.now() - 2 * HOUR_MS), new Date(Date.now() - HOUR_MS), { unitId });
    await writeOfficeBooking(getTime('18:00'), getTime('18:30'), { unitId, status: 'rejected' });

    await expect(bookSlot(getTime('18:00'))).resolves.toBeDefined();
  });

  test('a retry succeeds with one booking', async () => {
    const { member, facilityId, bookSlot } = await createFacilityWithMember();
    const { id } = await bookSlot(getTime('18:00'));

    await bookSlot(getTime('18:00'), member, id);

    expect(await findDocuments('bookings', 'facilityId', facilityId)).toHaveLength(1);
  });

  test('the same bookingId for another slot is a conflict', async () => {
    const { member, bookSlot } = await createFacilityWithMember();
    const { id } = await bookSlot(getTime('18:00'));

    await expectRefusal(bookSlot(getTime('19:00'), member, id), 'id_conflict');
  });

  test('20 simultaneous requests for one slot create one booking', async () => {
    const { member, facilityId, bookSlot } = await createFacilityWithMember();
    const neighbours = await Promise.all(Array.from({ length: 20 }, () => createNeighbour(member)));

    const requests = neighbours.map((neighbour) => bookSlot(getTime('18:00'), neighbour));

    await expectRaceOutcome(requests, 1, 'booking_overlap');
    expect(await findDocuments('bookings', 'facilityId', facilityId)).toHaveLength(1);
  });

  test('the limit holds when one unit books different days at once', async () => {
    const { facilityId, bookSlot } = await createFacilityWithMember();

    const requests = [2, 3, 4, 5, 6].map((dayCount) => bookSlot(getTime('18:00', addDays(TODAY, dayCount))));

    await expectRaceOutcome(requests, 2, 'booking_limit_reached');
    expect(await findDocuments('bookings', 'facilityId', facilityId)).toHaveLength(2);
  });
});

describe('cancelBooking', () => {
  test('cancels, and succeeds again when retried', async () => {
    const { member, bookSlot } = await createFacilityWithMember();
    const { id: bookingId, path } = await bookSlot(getTime('18:00'));

    await member.callFunction('cancelBooking', { bookingId });
    await member.callFunction('cancelBooking', { bookingId });

    expect(await readDocument(path)).toMatchObject({ status: 'cancelled' });
  });

  test('refuses a housemate', async () => {
    const { member, bookSlot } = await createFacilityWithMember();
    const { id: bookingId } = await bookSlot(getTime('18:00'));

    await expectRefusal((await createMember(member)).callFunction('cancelBooking', { bookingId }), 'not_owner');
  });

  test.each([
    ['started', { start: new Date(Date.now() - HOUR_MS) }],
    ['rejected', { status: 'rejected' }],
  ])('refuses a %s booking', async (_description, fields) => {
    const { member, bookSlot } = await createFacilityWithMember();
    const { id: bookingId, path } = await bookSlot(getTime('18:00'));
    await writeDocument(path, fields);

    await expectRefusal(member.callFunction('cancelBooking', { bookingId }), 'booking_not_cancellable');
  });

  test('refuses a missing booking', async () => {
    await expectRefusal((await createMember()).callFunction('cancelBooking', { bookingId: 'missing' }), 'not_found');
  });
});

describe('onBookingWritten', () => {
  test.each([
    ['a rejection', (path: string) => writeDocument(path, { status: 'rejected' })],
    ['a cancellation', (path: string) => writeDocument(path, { status: 'cancelled' })],
    ['a deletion', removeDocument],
  ])('%s frees the slot, also when the creation event arrives after it', async (_description, endBooking) => {
    const { bookSlot, readBusyStarts } = await createFacilityWithMember();
    const booking = await bookSlot(getTime('18:00'));
    await bookSlot(getTime('20:00'));

    await runTrigger('onBookingWritten', await endBooking(booking.path));
    await runTrigger('onBookingWritten', booking.change);

    expect(await readBusyStarts()).toEqual([getTime('20:00')]);
  });

  test('an office booking across midnight is busy on both days', async () => {
    const { writeOfficeBooking, readBusyStarts } = await createFacilityWithMember();

    await runTrigger(
      'onBookingWritten',
      (await writeOfficeBooking(getTime('21:10'), getTime('07:00', NEXT_DAY))).change,
    );

    expect([await readBusyStarts(), await readBusyStarts(NEXT_DAY)]).toEqual([[getTime('21:10')], [getTime('21:10')]]);
  });

  test('a moved booking frees its old day and takes the new one', async () => {
    const { bookSlot, readBusyStarts } = await createFacilityWithMember();
    const { path } = await bookSlot(getTime('18:00'));
    const interval = { start: getTime('09:00', NEXT_DAY), end: getTime('09:30', NEXT_DAY) };

    await runTrigger('onBookingWritten', await writeDocument(path, interval));

    expect([await readBusyStarts(), await readBusyStarts(NEXT_DAY)]).toEqual([[], [interval.start]]);
  });

  test('a malformed office booking is dropped without an error', async () => {
    allowConsoleMessage(/is malformed/);
    const { writeOfficeBooking, readBusyStarts } = await createFacilityWithMember();
    const { change } = await writeOfficeBooking(getTime('18:00'), getTime('19:00'), { end: '19:00' });

    await runTrigger('onBookingWritten', change);

    expect(await readBusyStarts()).toEqual([]);
  });

  test.each(['approved', 'rejected'])('a booking %s notifies only its booker, once', async (status) => {
    const { member, bookSlot } = await createFacilityWithMember();
    await createMember(member);
    const { id, path } = await bookSlot(getTime('18:00'));
    const decision = await writeDocument(path, { status });

    await runTrigger('onBookingWritten', decision);
    await runTrigger('onBookingWritten', decision);

    expect(await listNotifications(id)).toMatchObject([
      { userId: member.userId, eventType: `booking_${status}`, title: 'Badminton court' },
    ]);
  });

  test('a booking that the office creates as approved notifies nobody', async () => {
    const { member, writeOfficeBooking } = await createFacilityWithMember();
    const { id, change } = await writeOfficeBooking(getTime('18:00'), getTime('19:00'), { unitId: member.unitId });

    await runTrigger('onBookingWritten', change);

    expect(await listNotifications(id)).toEqual([]);
  });

  test('a decision on a booking without a booker notifies every member of the unit', async () => {
    const { member, writeOfficeBooking } = await createFacilityWithMember();
    await createMember(member);
    const fields = { unitId: member.unitId, status: 'pending' };
    const { id, path } = await writeOfficeBooking(getTime('18:00'), getTime('19:00'), fields);

    await runTrigger('onBookingWritten', await writeDocument(path, { status: 'approved' }));

    expect(await listNotifications(id)).toHaveLength(2);
  });

  test('a decision on an imported booking notifies nobody', async () => {
    const { bookSlot } = await createFacilityWithMember();
    const { id, path } = await bookSlot(getTime('18:00'));

    await runTrigger('onBookingWritten', await writeDocument(path, { status: 'approved', isImported: true }));

    expect(await listNotifications(id)).toEqual([]);
  });

  test('an approval delivered after the cancellation notifies nobody', async () => {
    const { member, bookSlot } = await createFacilityWithMember();
    const { id, path } = await bookSlot(getTime('18:00'));
    const approval = await writeDocument(path, { status: 'approved' });
    await member.callFunction('cancelBooking', { bookingId: id });

    await runTrigger('onBookingWritten', approval);

    expect(await listNotifications(id)).toEqual([]);
  });
});
