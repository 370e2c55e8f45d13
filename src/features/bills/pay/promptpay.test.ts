import { billPayment } from 'promptparse/validate';

import { createPromptPayPayload, parsePromptPayPayee } from './promptpay';

// Published test vectors of maythiwat/promptparse (MIT), from src/index.test.ts at commit 47cb7b5.
// Their ids may belong to real payees: never use them in demo data.
const PHONE_VECTOR = '00020101021229370016A0000006770101110113006681222333353037645802TH540530.0063043CAD';
const BILLER_VECTOR = '00020101021130550016A0000006770101120115099999999999990021211122233344453037645802TH63043EE7';

test.each([
  '0812223333',
  '081-222-3333',
  ' 081 222 3333 ',
  '(081) 222.3333',
  '+66 81 222 3333',
  '+66 (0)81-222-3333',
  '66812223333',
  '0066812223333',
  '๐๘๑–๒๒๒–๓๓๓๓',
])('the phone id "%s" gives the published payload for 30 baht', (id) => {
  const payee = parsePromptPayPayee({ type: 'phone', id });

  expect(createPromptPayPayload(payee!, 3000)).toBe(PHONE_VECTOR);
});

test('a biller id and a reference with separators give the published payload', () => {
  const payee = parsePromptPayPayee({ type: 'biller', id: '0-9999-99999-99-9 90' }, '1112-2233-๓๔๔๔');

  expect(createPromptPayPayload(payee!, 0)).toBe(BILLER_VECTOR);
});

test('a biller payload carries the exact amount and the upper-case reference', () => {
  const payee = parsePromptPayPayee({ type: 'biller', id: '000000000000000' }, 'a1203');

  expect(billPayment(createPromptPayPayload(payee!, 364_922))).toEqual({
    billerId: '000000000000000',
    ref1: 'A1203',
    amount: 3649.22,
  });
});

test.each([
  ['phone', '000-000-0000', { type: 'MSISDN', id: '0000000000' }],
  ['tax_id', '0-0000-00000-00-0', { type: 'NATID', id: '0000000000000' }],
] as const)('the all-zero demo %s is accepted', (type, id, expectedPayee) => {
  expect(parsePromptPayPayee({ type, id })).toEqual(expectedPayee);
});

test.each([
  ['phone', ''],
  ['phone', '081222333'],
  ['phone', '08122233334'],
  ['phone', '+66 02 123 4567'],
  ['phone', '+1 812 223 3333'],
  ['phone', '081-222-3333 ต่อ 12'],
  ['tax_id', '0812223333'],
  ['tax_id', '000000000000O'],
  ['biller', '0000000000000'],
] as const)('the malformed %s id "%s" gives no payee', (type, id) => {
  expect(parsePromptPayPayee({ type, id }, '880014')).toBeNull();
});

test.each([undefined, null, ' ', '88/14', 'ห้อง12', '1'.repeat(21)])(
  'a biller with the reference %p gives no payee',
  (reference) => {
    expect(parsePromptPayPayee({ type: 'biller', id: '000000000000000' }, reference)).toBeNull();
  },
);
