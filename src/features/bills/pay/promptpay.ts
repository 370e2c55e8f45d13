import { convertToBaht, type PaymentAccount, removeSeparators } from '@chaikha/domain';
import { anyId, billPayment } from 'promptparse/generate';

export type PromptPayPayee =
  { type: 'MSISDN' | 'NATID'; id: string } | { type: 'biller'; id: string; reference: string };

/** Removes the punctuation that offices put in phone, tax and account numbers. */
export function normalizeNumber(text: string): string {
  return removeSeparators(text).replace(/[.()]/g, '');
}

/** Returns null for an id or a biller reference that would give a QR for the wrong payee or the wrong unit. */
export function parsePromptPayPayee(
  { type, id: idText }: NonNullable<PaymentAccount['promptPay']>,
  paymentReference?: string | null,
): PromptPayPayee | null {
  const id = normalizeNumber(idText);
  switch (type) {
    case 'phone': {
      const subscriberNumber = /^(?:(?:\+|00)?660?|0)(\d{9})$/.exec(id)?.[1];
      // "+66 02 123 4567" is a landline, which PromptPay does not accept, with its trunk prefix left in.
      const isLandline = /^0[1-9]/.test(subscriberNumber ?? '');
      return subscriberNumber && !isLandline ? { type: 'MSISDN', id: `0${subscriberNumber}` } : null;
    }
    case 'tax_id':
      return /^\d{13}$/.test(id) ? { type: 'NATID', id } : null;
    case 'biller': {
      // A biller id is a tax id with a two-digit suffix.
      const reference = removeSeparators(paymentReference ?? '').toUpperCase();
      return /^\d{15}$/.test(id) && /^[A-Z0-9]{1,20}$/.test(reference) ? { type, id, reference } : null;
    }
  }
}

export function createPromptPayPayload(payee: PromptPayPayee, amountSatang: number): string {
  const amount = convertToBaht(amountSatang);
  return payee.type === 'biller'
    ? billPayment({ billerId: payee.id, ref1: payee.reference, amount })
    : anyId({ type: payee.type, target: payee.id, amount });
}
