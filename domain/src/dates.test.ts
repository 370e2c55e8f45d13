import { execFileSync } from 'node:child_process';

import { addDays, addMonths, formatClockTime, formatFullDate, formatPeriod, getBangkokTime, getDateKey } from './dates';

test('starts a new day at midnight in Bangkok', () => {
  expect(getDateKey(new Date('2027-01-15T16:59:59.999Z'))).toBe('2027-01-15');
  expect(getDateKey(new Date('2027-01-15T17:00:00.000Z'))).toBe('2027-01-16');
});

test('treats 24:00 as the start of the next day', () => {
  expect(getBangkokTime('2027-01-31', '24:00')).toBe(getBangkokTime('2027-02-01'));
});

test('formats a clock time in Bangkok', () => {
  expect(formatClockTime(new Date('2027-01-15T11:05:00Z'))).toBe('18:05');
});

test.each([
  ['th', '29 ก.พ. 2567'],
  ['en', '29 Feb 2024'],
] as const)('formats a leap day in %s as %s', (locale, expectedText) => {
  expect(formatFullDate(getBangkokTime('2024-02-29'), locale)).toBe(expectedText);
});

test('formats a period in Thai with the Buddhist year', () => {
  expect(formatPeriod('2027-01', 'th')).toBe('มกราคม 2570');
});

test('adds days across a leap day', () => {
  expect(addDays('2024-02-28', 2)).toBe('2024-03-01');
});

test('adds months across a year boundary', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

// Jest cannot change the time zone of its own process. The instant is just after Los Angeles changes its clocks.
test.each(['America/Los_Angeles', 'UTC'])('follows Bangkok on a host in %s', (timeZone) => {
  const script = `
    const domain = require(${JSON.stringify(require.resolve('.'))});
    const currentTime = new Date('2027-03-14T17:30:00Z');
    const facility = { slotMinutes: 60, openFrom: '06:00', openTo: '07:00', maxAdvanceDays: 0 };
    const dateKey = domain.getDateKey(currentTime);
    console.log(JSON.stringify({
      dateKey,
      clockTime: domain.formatClockTime(currentTime),
      invoiceStatus: domain.getInvoiceStatus({ status: 'unpaid', dueDate: '2027-03-14' }, currentTime),
      slotStarts: domain.listSlots({ facility, dateKey, busyIntervals: [], currentTime }).map((slot) => slot.start),
    }));`;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });

  expect(JSON.parse(output)).toEqual({
    dateKey: '2027-03-15',
    clockTime: '00:30',
    invoiceStatus: 'overdue',
    slotStarts: [Date.parse('2027-03-15T06:00:00+07:00')],
  });
});
