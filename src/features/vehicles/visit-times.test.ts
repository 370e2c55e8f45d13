import { DAY_MS } from '@chaikha/domain';

import { getStayDuration, getVisitStatus } from './visit-times';

const parseTime = (text: string) => Date.parse(`2027-01-${text}+07:00`);
const entryAt = parseTime('10T08:15:50');

test.each([
  [DAY_MS - 1, 'inside'],
  [DAY_MS, 'exitUnknown'],
])('%d ms after an entry without an exit, the status is %s', (elapsedMs, expectedStatus) => {
  expect(getVisitStatus({ entryAt, exitAt: null }, new Date(entryAt + elapsedMs))).toBe(expectedStatus);
});

test.each([
  ['10T08:15:55', ['1 minutes']],
  ['10T08:32:10', ['17 minutes']],
  ['10T10:15:00', ['2 hours']],
  ['11T09:20:00', ['1 days', '1 hours', '5 minutes']],
  ['10T08:00:00', []],
])('from 08:15 on the 10th to %s, the stay is %j', (exitText, expectedParts) => {
  const parts = getStayDuration({ entryAt, exitAt: parseTime(exitText) });

  expect(parts.map(({ count, unit }) => `${count} ${unit}`)).toEqual(expectedParts);
});
