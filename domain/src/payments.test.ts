import { DAY_MS } from './dates';
import { calculateExcessSatang, getTransferTimeError } from './payments';

const CURRENT_TIME = new Date('2027-01-15T12:00:00+07:00');

test.each([
  [-1, 'transfer_in_future'],
  [0, null],
  [90 * DAY_MS, null],
  [90 * DAY_MS + 1, 'transfer_too_old'],
])('a transfer %i ms old has the error %s', (ageMs, expectedError) => {
  expect(getTransferTimeError(CURRENT_TIME.getTime() - ageMs, CURRENT_TIME)).toBe(expectedError);
});

test('an unsettled report has no excess', () => {
  expect(calculateExcessSatang({ amount: 1500 })).toBe(0);
});

test('the excess is the approved amount less the allocations', () => {
  const allocations = [
    { invoiceId: 'a', amount: 0.1 },
    { invoiceId: 'b', amount: 0.2 },
  ];

  expect(calculateExcessSatang({ amount: 1500, approvedAmount: 0.5, allocations })).toBe(20);
});
