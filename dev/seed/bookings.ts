import { getBangkokHour } from '@chaikha/domain';

import { getTimeOnDay, SEED_TIME } from './clock';
import { createNotification } from './notifications';
import { CONDOMINIUM_ID, VILLAGE_ID } from './projects';
import type { SeedContext } from './residents';

const TENNIS_COURT = { id: 'tennis-court', projectId: CONDOMINIUM_ID, name: 'Tennis court' };
const MEETING_ROOM = {
  id: 'meeting-room',
  projectId: CONDOMINIUM_ID,
  name: 'Meeting room',
  slotMinutes: 30,
  openFrom: '08:00',
  openTo: '20:00',
  maxActivePerUnit: 4,
};
const BARBECUE = {
  id: 'rooftop-barbecue',
  projectId: CONDOMINIUM_ID,
  name: 'Rooftop barbecue',
  slotMinutes: 120,
  openFrom: '16:00',
  openTo: '24:00',
  maxAdvanceDays: 30,
  maxActivePerUnit: 1,
};
const VILLAGE_FACILITIES = [
  { id: 'badminton-court', projectId: VILLAGE_ID, name: 'สนามแบดมินตัน', openTo: '21:00' },
  { id: 'clubhouse', projectId: VILLAGE_ID, name: 'ห้องอเนกประสงค์', slotMinutes: 180, openFrom: '09:00' },
];

/** 18:00 today, or the next hour once that has passed, up to the tennis court's last slot at 21:00. */
function getEveningSlotTime(): number {
  const hour = Math.min(Math.max(getBangkokHour(SEED_TIME) + 1, 18), 21);
  return getTimeOnDay(0, `${hour}:00`);
}

export async function seedBookings({ office, firestore, mali, niran, fon, emma }: SeedContext): Promise<void> {
  await Promise.all([TENNIS_COURT, MEETING_ROOM, BARBECUE, ...VILLAGE_FACILITIES].map(office.createFacility));

  const bookings = [
    { id: 'booking-today', member: mali, facility: TENNIS_COURT, start: getEveningSlotTime() },
    { id: 'booking-pending', member: mali, facility: BARBECUE, start: getTimeOnDay(5, '18:00'), isPending: true },
    { id: 'booking-rejected', member: mali, facility: MEETING_ROOM, start: getTimeOnDay(-3, '10:00'), isPending: true },
    { member: mali, facility: TENNIS_COURT, start: getTimeOnDay(-7, '18:00') },
    { member: niran, facility: TENNIS_COURT, start: getTimeOnDay(1, '07:00') },
    { member: fon, facility: TENNIS_COURT, start: getTimeOnDay(1, '17:00') },
    { member: emma, facility: TENNIS_COURT, start: getTimeOnDay(1, '18:00'), isPending: true },
  ];
  // In sequence: concurrent overlap checks on one facility contend for locks.
  for (const { id, member, facility, start, isPending } of bookings) {
    await office.createBooking({
      id,
      facilityId: facility.id,
      unitId: member.unitId,
      userId: member.userId,
      start,
      status: isPending ? 'pending' : 'approved',
      // A decision on an imported booking would send no notification.
      isImported: start < SEED_TIME,
    });
  }
  await office.rejectBooking({
    bookingId: 'booking-rejected',
    rejectReason: 'The committee is meeting in this room that morning.',
  });

  await createNotification(firestore, mali, {
    eventType: 'booking_approved',
    refId: 'booking-today',
    title: TENNIS_COURT.name,
    read: true,
    createdAt: getTimeOnDay(-2, '10:25'),
  });
}
