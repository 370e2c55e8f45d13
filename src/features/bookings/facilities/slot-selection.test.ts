import { formatClockTime, getBangkokTime, listSlots } from '@chaikha/domain';

import { clampDateKey, getInitialDateKey, groupSlotsByDayPart } from './slot-selection';

const TODAY = '2027-01-10';
const facility = {
  id: 'court',
  projectId: 'project',
  name: 'Tennis court',
  slotMinutes: 180,
  openFrom: '09:00',
  openTo: '24:00',
  maxAdvanceDays: 2,
  maxActivePerUnit: 2,
};

function getTime(clockTime: string) {
  return new Date(getBangkokTime(TODAY, clockTime));
}

function listDayParts(clockTime: string) {
  const slots = listSlots({ facility, dateKey: TODAY, busyIntervals: [], currentTime: getTime(clockTime) });
  return groupSlotsByDayPart(slots).map(({ name, slots }) => [
    name,
    ...slots.map(({ start }) => formatClockTime(start)),
  ]);
}

test('groups slots by the Bangkok hour of their start', () => {
  expect(listDayParts('00:00')).toEqual([
    ['morning', '09:00'],
    ['afternoon', '12:00', '15:00'],
    ['evening', '18:00', '21:00'],
  ]);
});

test('omits a part of the day that has no slot left', () => {
  expect(listDayParts('16:00')).toEqual([['evening', '18:00', '21:00']]);
});

test.each([
  ['20:59', TODAY],
  ['21:01', '2027-01-11'],
])('at %s, with the last slot at 21:00, the initial day is %s', (clockTime, expectedDateKey) => {
  expect(getInitialDateKey(facility, getTime(clockTime))).toBe(expectedDateKey);
});

test.each([
  ['2027-01-09', TODAY],
  ['2027-01-11', '2027-01-11'],
  ['2027-01-13', '2027-01-12'],
])('clamps %s to the bookable day %s', (dateKey, expectedDateKey) => {
  expect(clampDateKey(dateKey, facility, getTime('12:00'))).toBe(expectedDateKey);
});
