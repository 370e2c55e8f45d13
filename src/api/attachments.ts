import { MAX_IMAGE_BYTES } from '@chaikha/domain';

import { createRandomId, type FileStore, type PickedPhoto, type Services } from '@/services';

import { AppError } from './errors';

// A limit on pixels rather than on the longest side keeps a tall screenshot of a slip legible.
const ENCODING_STEPS = [
  { maxPixelCount: 3_000_000, quality: 0.8 },
  { maxPixelCount: 3_000_000, quality: 0.6 },
  { maxPixelCount: 1_500_000, quality: 0.6 },
  { maxPixelCount: 750_000, quality: 0.5 },
];

async function compressPhoto(photo: PickedPhoto): Promise<Uint8Array> {
  for (const { maxPixelCount, quality } of ENCODING_STEPS) {
    const scale = Math.min(1, Math.sqrt(maxPixelCount / (photo.width * photo.height)));
    const content = await photo
      .encodeJpeg({ width: Math.round(photo.width * scale), quality })
      .catch(() => Promise.reject(new AppError('photo_unreadable')));
    if (content.byteLength <= MAX_IMAGE_BYTES) return content;
  }
  throw new AppError('media_too_large');
}

/**
 * Stores `photo` as a JPEG of at most 2 MB without its metadata, and resolves to its media key. `MediaStore.getUrl`
 * serves that key at once, and `MediaStore.upload` sends it.
 */
export async function saveAttachment(services: Services, photo: PickedPhoto): Promise<string> {
  const key = createRandomId(services.device);
  const content = await compressPhoto(photo).finally(photo.release);
  await services.attachmentFiles.write(key, content).catch(() => Promise.reject(new AppError('storage_full')));
  return key;
}

export function removeFiles(files: FileStore, keptNames: readonly string[] = []) {
  for (const { name } of files.list()) if (!keptNames.includes(name)) files.remove(name);
}
