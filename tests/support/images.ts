import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createId } from './ids';

export const PHOTO_JPEG_PATH = path.join(__dirname, 'fixtures/photo.jpg');
export const SLIP_JPEG_PATH = path.join(__dirname, 'fixtures/slip.jpg');

export const PHOTO_JPEG = readFileSync(PHOTO_JPEG_PATH);
export const PHOTO_BASE64 = PHOTO_JPEG.toString('base64');
export const SLIP_PNG = readFileSync(path.join(__dirname, 'fixtures/slip.png'));

/** Returns a slip with no QR and unique trailing bytes, so that the server never takes two for duplicates. */
export function createSlipJpeg(): Buffer {
  return Buffer.concat([readFileSync(SLIP_JPEG_PATH), Buffer.from(createId())]);
}
