import { MAX_IMAGE_BYTES } from '@chaikha/domain';

import { createPhone } from '@tests/support/phone';

import { saveAttachment } from './attachments';

/** A photo whose JPEG takes `bytesPerPixel` at full quality. */
function createPhoto(width: number, height: number, bytesPerPixel: number) {
  const encodeJpeg = jest.fn(async (options) => {
    const pixelCount = (options.width ** 2 * height) / width;
    return new Uint8Array(Math.round(pixelCount * bytesPerPixel * options.quality));
  });
  return { width, height, encodeJpeg, release: jest.fn() };
}

test('reduces a photo until it is within the size limit', async () => {
  const phone = createPhone();

  const key = await saveAttachment(phone, createPhoto(8000, 6000, 1.5));

  expect((await phone.attachmentFiles.read(key)).byteLength).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
});

test('keeps the full width of a tall screenshot', async () => {
  const photo = createPhoto(1080, 2400, 0.2);

  await saveAttachment(createPhone(), photo);

  expect(photo.encodeJpeg.mock.calls).toEqual([[{ width: 1080, quality: 0.8 }]]);
});

test('reports a file that is not a photo, and deletes the picker’s copy', async () => {
  const photo = createPhoto(1, 1, 1);
  photo.encodeJpeg.mockRejectedValue(new Error('Could not decode.'));

  await expect(saveAttachment(createPhone(), photo)).rejects.toMatchObject({ reason: 'photo_unreadable' });

  expect(photo.release).toHaveBeenCalled();
});

test('reports full storage', async () => {
  const phone = createPhone();
  jest.spyOn(phone.attachmentFiles, 'write').mockRejectedValue(new Error('No space left on device.'));

  await expect(saveAttachment(phone, createPhoto(600, 800, 0.2))).rejects.toMatchObject({ reason: 'storage_full' });
});
