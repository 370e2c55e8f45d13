import { MAX_IMAGE_BYTES, MAX_PDF_BYTES, type MediaKind } from '@chaikha/domain';

import { createRefusal } from '../core/refusal';

const IMAGE_FORMATS = [
  { contentType: 'image/jpeg', signature: Buffer.from('ffd8ff', 'hex'), maxBytes: MAX_IMAGE_BYTES },
  { contentType: 'image/png', signature: Buffer.from('89504e470d0a1a0a', 'hex'), maxBytes: MAX_IMAGE_BYTES },
];
const RECEIPT_FORMATS = [{ contentType: 'application/pdf', signature: Buffer.from('%PDF-'), maxBytes: MAX_PDF_BYTES }];

/** Takes the type from the file's signature, never from the client's header, and enforces that type's size limit. */
export function requireContentType(kind: MediaKind, content: Buffer): string {
  const formats = kind === 'receipt' ? RECEIPT_FORMATS : IMAGE_FORMATS;
  const format = formats.find(({ signature }) => content.subarray(0, signature.length).equals(signature));
  if (!format) {
    const contentTypes = formats.map(({ contentType }) => contentType).join(' or ');
    throw createRefusal('media_type_invalid', `A file of kind ${kind} must be ${contentTypes}.`);
  }
  if (content.length > format.maxBytes) {
    throw createRefusal('media_too_large', `The file has ${content.length} bytes; the limit is ${format.maxBytes}.`);
  }
  return format.contentType;
}
