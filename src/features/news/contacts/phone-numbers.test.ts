import { findPhoneNumbers } from './phone-numbers';

const getDialStrings = (phone: string) => findPhoneNumbers(phone).map(({ dialString }) => dialString);

test.each([
  '02-123-4567',
  '021234567',
  '0-2123-4567',
  '(02) 123 4567',
  '02.123.4567',
  '02–123–4567',
  '๐๒-๑๒๓-๔๕๖๗',
  ' 02-123\u200b-4567\n',
  '+66 2 123 4567',
  '+66 (0)2 123 4567',
  '(+66) 2-123-4567',
  '662-123-4567',
  'โทร. 02-123-4567',
  '02-123-4567-9',
  '02-123-4567-70',
  '02-123-4567 ถึง 9',
  '02-123-4567 ต่อ 12',
  '02-123-4567ต่อ101, 102',
  '02-123-4567 ext. 191',
  '02-123-4567 x12',
  '02-123-4567#12',
  '02-123-4567 กด 0',
  '02-123-4567 (24 ชม.)',
  '02-123-4567 (ห้อง 101)',
  '02-123-4567 เวลา 08.30-17.00 น.',
])('%j dials +6621234567', (phone) => {
  expect(getDialStrings(phone)).toEqual(['+6621234567']);
});

test.each([
  ['081-234-5678', '+66812345678'],
  ['+66 81 234 5678', '+66812345678'],
  ['053-123-456', '+6653123456'],
  ['+65 6123 4567', '+6561234567'],
])('%j dials %s', (phone, expectedDialString) => {
  expect(getDialStrings(phone)).toEqual([expectedDialString]);
});

test.each([
  ['191', '191'],
  ['๑๖๖๙', '1669'],
  ['สายด่วน 1669 (24 ชม.)', '1669'],
  ['1669 24 ชม.', '1669'],
  ['ติดต่อ 191', '191'],
  ['กด 191', '191'],
  ['1130 ต่อ 101', '1130'],
  ['1800-123-456', '1800123456'],
])('the service number %j dials %s, without a country code', (phone, expectedDialString) => {
  expect(getDialStrings(phone)).toEqual([expectedDialString]);
});

test.each([
  ['081-234-5678, 089-876-5432', ['+66812345678', '+66898765432']],
  ['081-234-5678 089-876-5432', ['+66812345678', '+66898765432']],
  ['02-123-4567 ต่อ 12 / 081-234-5678', ['+6621234567', '+66812345678']],
  ['1669 หรือ 02-123-4567', ['1669', '+6621234567']],
  ['191, 199', ['191', '199']],
])('%j holds several numbers', (phone, expectedDialStrings) => {
  expect(getDialStrings(phone)).toEqual(expectedDialStrings);
});

test.each(['', '-', 'ติดต่อ รปภ.', 'ต่อ 101', 'Ext. 101', '02-123-456', '02-123-45678', '081-234-567', '123 4567'])(
  '%j holds no dialable number',
  (phone) => {
    expect(getDialStrings(phone)).toEqual([]);
  },
);
