import { emailSchema, normalizeDisplayName, signInCodeSchema } from './accounts';

test.each([' Mali@Example.com ', 'mali@example.com\n', '\u200bmali@example.com', 'ｍａｌｉ＠example.com'])(
  'normalises the address %j',
  (text) => {
    expect(emailSchema.parse(text)).toBe('mali@example.com');
  },
);

test.each(['', 'mali', 'mali@', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'rejects the address %j',
  (text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  },
);

test('rejects an address of more than 254 characters', () => {
  expect(emailSchema.safeParse(`${'a'.repeat(243)}@example.com`).success).toBe(false);
});

test.each(['012345', ' 012 345\n', '012-345', '๐๑๒๓๔๕'])('reads the sign-in code %j', (text) => {
  expect(signInCodeSchema.parse(text)).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('rejects the sign-in code %j', (text) => {
  expect(signInCodeSchema.safeParse(text).success).toBe(false);
});

test.each(['น้ำฝน ทองคำ', 'Zoë Müller', 'Mali 👨‍👩‍👧'])('keeps the name %s intact', (name) => {
  expect(normalizeDisplayName(name)).toBe(name);
});

test('collapses the whitespace in a name', () => {
  expect(normalizeDisplayName('  Mali \n S. ')).toBe('Mali S.');
});
