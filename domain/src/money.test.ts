import fc from 'fast-check';

import {
  convertToBaht,
  convertToSatang,
  formatBaht,
  MAX_AMOUNT_SATANG,
  parseAmountInput,
  validateAmountInput,
} from './money';

const satangArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT_SATANG });

test.each(['1,500.50', '฿1500.5', ' ๑๕๐๐.๕๐ ', '1500.50 บาท', 'THB 1,500.50', '１５００.５', '\u200b1500.50\n'])(
  'parses %j as 150050 satang',
  (text) => {
    expect(parseAmountInput(text)).toBe(150050);
  },
);

test('parses the price-tag form of a whole amount', () => {
  expect(parseAmountInput('1,500.-')).toBe(150000);
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['0', 'not_positive'],
  ['0.00', 'not_positive'],
  ['-5', 'not_positive'],
  ['1.234', 'too_many_decimals'],
  ['1e3', 'not_a_number'],
  ['12abc', 'not_a_number'],
  ['1,50', 'not_a_number'],
  ['1.500,50', 'not_a_number'],
  ['.', 'not_a_number'],
  ['10000000.01', 'too_large'],
])('refuses %j as %s', (text, error) => {
  expect(validateAmountInput(text)).toEqual({ error });
  expect(parseAmountInput(text)).toBeNull();
});

test.each([
  [0, '฿0.00'],
  [5, '฿0.05'],
  [150050, '฿1,500.50'],
  [123456789, '฿1,234,567.89'],
  [-2500, '-฿25.00'],
])('formats %i satang as %s', (satang, expectedText) => {
  expect(formatBaht(satang)).toBe(expectedText);
});

test('parses every formatted amount back to the same satang', () => {
  fc.assert(
    fc.property(satangArbitrary, (satang) => {
      expect(parseAmountInput(formatBaht(satang))).toBe(satang);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('loses no satang when an amount is stored in baht', () => {
  fc.assert(
    fc.property(satangArbitrary, (satang) => {
      expect(convertToSatang(convertToBaht(satang))).toBe(satang);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
