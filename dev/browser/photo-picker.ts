import type { PhotoPicker, PickedPhoto } from '@/services';

async function createPickedPhoto(file: File): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  return {
    width: bitmap?.width ?? 1,
    height: bitmap?.height ?? 1,
    async encodeJpeg({ width, quality }) {
      if (!bitmap) throw new Error(`File ${file.name} is not an image.`);
      const canvas = new OffscreenCanvas(width, Math.round((bitmap.height * width) / bitmap.width));
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return new Uint8Array(await blob.arrayBuffer());
    },
    release: () => bitmap?.close(),
  };
}

export const photoPicker: PhotoPicker = {
  pick: (source, maxCount) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: maxCount > 1,
      });
      if (source === 'camera') input.capture = 'environment';
      input.onchange = () => resolve(Promise.all(Array.from(input.files ?? []).map(createPickedPhoto)));
      input.oncancel = () => resolve([]);
      input.click();
    }),
  recoverInterruptedPick: async () => [],
};
