import { getBangkokTime } from '@chaikha/domain';

import { createTranslator } from '@/i18n/instance';

import { formatInterval, formatTimeRange } from './booking-format';

const start = getBangkokTime('2024-02-29', '22:00');

test.each([
  ['23:00 that day', getBangkokTime('2024-02-29', '23:00'), '22:00–23:00'],
  ['midnight', getBangkokTime('2024-02-29', '24:00'), '22:00–24:00'],
  ['02:00 the next day', getBangkokTime('2024-03-01', '02:00'), '22:00–1 Mar 02:00'],
])('formats a range that ends at %s', (_, end, expectedText) => {
  expect(formatTimeRange({ start, end }, 'en')).toBe(expectedText);
});

test.each([
  ['en', 'Thu 29 Feb, 22:00–23:00'],
  ['th', 'พฤ. 29 ก.พ. 22:00–23:00\u00a0น.'],
] as const)('formats an interval with its Bangkok day in %s', (locale, expectedText) => {
  const end = getBangkokTime('2024-02-29', '23:00');

  expect(formatInterval({ start, end }, locale, createTranslator(locale).t)).toBe(expectedText);
});
