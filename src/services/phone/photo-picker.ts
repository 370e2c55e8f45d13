import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '../types';

function createPickedPhoto(asset: ImagePicker.ImagePickerAsset): PickedPhoto {
  return {
    width: asset.width,
    height: asset.height,
    async encodeJpeg({ width, quality }) {
      const context = ImageManipulator.manipulate(asset.uri).resize({ width });
      const image = await context.renderAsync();
      const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri);
      image.release();
      context.release();
      const content = await file.bytes();
      file.delete();
      return content;
    },
    release: () => new File(asset.uri).delete(),
  };
}

function getPickedPhotos(result: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (result.assets ?? []).map(createPickedPhoto);
}

export const photoPicker: PhotoPicker = {
  async pick(source, maxCount) {
    // The system's gallery picker runs outside the app and needs no permission.
    if (source === 'gallery') {
      const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount, orderedSelection: true };
      return getPickedPhotos(await ImagePicker.launchImageLibraryAsync(options));
    }
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    return permission.granted ? getPickedPhotos(await ImagePicker.launchCameraAsync()) : 'permission_denied';
  },

  async recoverInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getPickedPhotos(result) : [];
  },
};
