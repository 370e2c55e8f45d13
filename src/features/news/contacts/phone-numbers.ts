import { normalizeTypedText } from '@chaikha/domain';

export interface PhoneNumber {
  /** The number as the office grouped it, without its extension or range. */
  text: string;
  /** E.164, so that it also works abroad; a service number has no such form and is dialled as it is. */
  dialString: string;
}

const UNICODE_DASHES = /[\u2010-\u2015\u2212]/g;
// "ต่อ" means "extension", but is also the end of "ติดต่อ" ("contact"). "กด" means "press".
const EXTENSION = /(?:(?<!ติด)ต่อ|\bext(?:ension)?|(?<=\d[ (]*)(?:กด|x|#))[ .:]*\d+/gi;
const DIGIT_SEQUENCE = /\(?\+? ?\d(?:[ ().-]*\d)*/g;

// After the prefix, a landline has 8 digits and a mobile number 9. What follows them, such as a range, is ignored.
const THAI_NUMBER = /^\(?(?:(?:\+ ?|00)?66[ ().-]*0?|0)[ ().-]*([2-57](?:[ ().-]*\d){7}|[689](?:[ ().-]*\d){8})(?!\d)/;
const FOREIGN_NUMBER = /^\(?\+ ?(?!66)\d(?:[ ().-]*\d){7,14}$/;
// Toll-free numbers (1800 or 1401 and 6 digits), then short codes (191, 1669), which a note such as "24 ชม." may follow.
const SERVICE_NUMBER = /^(?:1800|1401)(?:[ -]?\d){6}$|^1\d{2,3}(?=$|\)? ?\(|[ -]\d{1,2}$)/;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function parseLeadingNumber(sequence: string): PhoneNumber | null {
  const [thaiText, nationalNumber] = THAI_NUMBER.exec(sequence) ?? [];
  if (thaiText && nationalNumber) return { text: thaiText, dialString: `+66${extractDigits(nationalNumber)}` };
  if (FOREIGN_NUMBER.test(sequence)) return { text: sequence, dialString: `+${extractDigits(sequence)}` };
  const [serviceText] = SERVICE_NUMBER.exec(sequence.replace(/^\(/, '')) ?? [];
  return serviceText ? { text: serviceText, dialString: extractDigits(serviceText) } : null;
}

/** A sequence holds several numbers when only spaces separate them. */
function parseSequence(sequence: string): PhoneNumber[] {
  const number = parseLeadingNumber(sequence);
  return number ? [number, ...parseSequence(sequence.slice(number.text.length).trim())] : [];
}

/** Finds the dialable numbers in a contact's `phone`, which is free text. An incomplete number is never guessed. */
export function findPhoneNumbers(phone: string): PhoneNumber[] {
  const text = normalizeTypedText(phone).replace(UNICODE_DASHES, '-').replace(EXTENSION, ';');
  const numbers = (text.match(DIGIT_SEQUENCE) ?? []).flatMap((sequence) => parseSequence(sequence.trim()));

  // After a full number, 3 or 4 digits are a further extension or a room, not a short code.
  const isFullNumber = ({ dialString }: PhoneNumber) => dialString.length > 4;
  return numbers.filter((number, index) => isFullNumber(number) || !numbers.slice(0, index).some(isFullNumber));
}
