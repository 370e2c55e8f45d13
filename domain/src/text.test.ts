import { isBlankText, normalizeTypedText, removeSeparators } from './text';

test('converts Thai and full-width digits to ASCII', () => {
  expect(normalizeTypedText('๐๑๒๓๔๕๖๗๘๙ ０９')).toBe('0123456789 09');
});

test('removes the invisible characters of pasted text', () => {
  expect(normalizeTypedText('\ufeff\u202a12\u200b34\u00ad\u202c ')).toBe('1234');
});

test('removes whitespace and every kind of dash', () => {
  expect(removeSeparators('a b\u00a0c\nd-e–f—g−h')).toBe('abcdefgh');
});

test.each(['', ' \t\n', '\u200b\u3000'])('treats %j as blank', (text) => {
  expect(isBlankText(text)).toBe(true);
});

test.each(['ก', '0', '🙂'])('treats %j as not blank', (text) => {
  expect(isBlankText(text)).toBe(false);
});
