const THAI_ZERO_CODE_POINT = 0x0e50;

/** Converts Thai and full-width digits to ASCII, and removes the invisible characters that pasted text carries. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO_CODE_POINT))
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .trim();
}

/** Removes the whitespace and dashes that people put between the groups of a code. */
export function removeSeparators(text: string): string {
  return normalizeTypedText(text).replace(/[\s\u2010-\u2015\u2212-]/g, '');
}

export function isBlankText(text: string): boolean {
  return normalizeTypedText(text) === '';
}
