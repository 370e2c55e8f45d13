import * as logger from 'firebase-functions/logger';

import { computeHash } from '../core/hash';

/** Checked against the image header before decoding. The app uploads at most 3,000,000 pixels. */
const MAX_INPUT_PIXEL_COUNT = 16_000_000;
/** The larger size resolves the small QR of a photographed slip. Above it, jsQR takes seconds on a noisy image. */
const SCAN_SIDE_LENGTHS = [1000, 1400];

async function parseBankReference(payload: string): Promise<string | null> {
  // A slip's payload is alphanumeric. promptparse loops forever on a field whose length is negative, such as "-4".
  if (!/^[0-9a-z]+$/i.test(payload)) return null;

  const { slipVerify, trueMoneySlipVerify } = await import('promptparse/validate');
  const bankSlip = slipVerify(payload);
  if (bankSlip) return `bank:${bankSlip.sendingBank}:${bankSlip.transRef}`;

  const transactionId = trueMoneySlipVerify(payload)?.transactionId;
  return transactionId ? `truemoney:${transactionId}` : null;
}

async function readBankReference(image: Buffer): Promise<string | null> {
  const [{ default: sharp }, { default: decodeQr }] = await Promise.all([import('sharp'), import('jsqr')]);

  for (const sideLength of SCAN_SIDE_LENGTHS) {
    const { data, info } = await sharp(image, { limitInputPixels: MAX_INPUT_PIXEL_COUNT })
      .resize(sideLength, sideLength, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
    const qrCode = decodeQr(pixels, info.width, info.height, { inversionAttempts: 'dontInvert' });
    if (qrCode?.data) return parseBankReference(qrCode.data);
  }
  return null;
}

/** Identifies a slip by the bank reference in its QR, which survives recompression, or else by its content hash. */
export async function getSlipFingerprint(image: Buffer): Promise<string> {
  const bankReference = await readBankReference(image).catch((error) => {
    logger.warn('The slip image could not be decoded; its content hash is the fingerprint.', error);
    return null;
  });
  return bankReference ?? `sha256:${computeHash(image)}`;
}
