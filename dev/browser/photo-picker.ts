import type { PhotoPicker, PhotoSource, PickedPhoto } from '@/services';

/** Set this localStorage key to `denied` to preview that state. */
const PERMISSION_STORAGE_KEY = 'camera-permission';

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

function chooseFiles(source: PhotoSource, maxCount: number): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    if (source === 'camera') input.capture = 'environment';
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  async pick(source, maxCount) {
    if (source === 'camera' && localStorage.getItem(PERMISSION_STORAGE_KEY) === 'denied') return 'permission_denied';
    return Promise.all((await chooseFiles(source, maxCount)).map(createPickedPhoto));
  },
  recoverInterruptedPick: async () => [],
};
