import { normalizeTypedText } from './text';

const SATANG_PER_BAHT = 100;
export const MAX_AMOUNT_SATANG = 10_000_000 * SATANG_PER_BAHT;

export type AmountInputError = 'empty' | 'not_a_number' | 'not_positive' | 'too_many_decimals' | 'too_large';

export function convertToSatang(baht: number): number {
  return Math.round(baht * SATANG_PER_BAHT);
}

export function convertToBaht(satang: number): number {
  return satang / SATANG_PER_BAHT;
}

/** Formats 150050 as `1,500.50`. */
export function formatAmount(satang: number): string {
  return convertToBaht(satang)
    .toFixed(2)
    .replace(/\B(?=(\d{3})+\.)/g, ',');
}

/** Formats 150050 as `฿1,500.50`. */
export function formatBaht(satang: number): string {
  return `${satang < 0 ? '-' : ''}฿${formatAmount(Math.abs(satang))}`;
}

export function validateAmountInput(text: string): { satang: number } | { error: AmountInputError } {
  // Thai price tags write whole amounts as "1,500.-".
  const numberText = normalizeTypedText(text).replace(/^(฿|thb)\s*|(\.-)?\s*(฿|บาท|baht|thb)?$/gi, '');
  if (numberText === '') return { error: 'empty' };

  // A comma is accepted only as a thousands separator: "1,50" could mean 1.50 or 150.
  const match = /^(-?)(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d*))?$/.exec(numberText);
  if (!match || !/\d/.test(numberText)) return { error: 'not_a_number' };

  const [, sign, bahtDigits = '', satangDigits = ''] = match;
  if (satangDigits.length > 2) return { error: 'too_many_decimals' };

  const satang = Number(bahtDigits.replaceAll(',', '')) * SATANG_PER_BAHT + Number(satangDigits.padEnd(2, '0'));
  if (sign || satang === 0) return { error: 'not_positive' };
  if (satang > MAX_AMOUNT_SATANG) return { error: 'too_large' };
  return { satang };
}

/** Returns the typed amount in satang, or null when `validateAmountInput` reports an error. */
export function parseAmountInput(text: string): number | null {
  const result = validateAmountInput(text);
  return 'satang' in result ? result.satang : null;
}
