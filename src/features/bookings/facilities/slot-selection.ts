import {
  addDays,
  type Facility,
  getBangkokHour,
  getDateKey,
  getLastBookableDateKey,
  listSlots,
  type Slot,
} from '@chaikha/domain';

const DAY_PARTS = [
  { name: 'morning', startHour: 0, endHour: 12 },
  { name: 'afternoon', startHour: 12, endHour: 18 },
  { name: 'evening', startHour: 18, endHour: 24 },
] as const;

/** Omits a part of the day that has no slot. */
export function groupSlotsByDayPart(slots: readonly Slot[]) {
  return DAY_PARTS.map(({ name, startHour, endHour }) => ({
    name,
    slots: slots.filter(({ start }) => getBangkokHour(start) >= startHour && getBangkokHour(start) < endHour),
  })).filter((dayPart) => dayPart.slots.length > 0);
}

/** Today, or tomorrow once today's last slot has started. */
export function getInitialDateKey(facility: Facility, currentTime: Date): string {
  const today = getDateKey(currentTime);
  const hasSlotToday = listSlots({ facility, dateKey: today, busyIntervals: [], currentTime }).length > 0;
  return hasSlotToday ? today : addDays(today, 1);
}

/** A selected day can leave the bookable range at midnight, or when the office lowers `maxAdvanceDays`. */
export function clampDateKey(dateKey: string, facility: Facility, currentTime: Date): string {
  const today = getDateKey(currentTime);
  const lastDateKey = getLastBookableDateKey(facility, currentTime);
  if (dateKey < today) return today;
  return dateKey > lastDateKey ? lastDateKey : dateKey;
}
