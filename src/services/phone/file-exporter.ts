import { Directory, File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '../types';

// The native modules reject when the user dismisses their sheet.
const DISMISSAL_CODES = ['ERR_PRINT_INCOMPLETE', 'ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function ignoreDismissal(error: { code?: string }): null {
  if (DISMISSAL_CODES.includes(error.code ?? '')) return null;
  throw error;
}

export const fileExporter: FileExporter = {
  async viewPdf(file) {
    await printAsync({ uri: file.url }).catch(ignoreDismissal);
  },

  share: (file) => shareAsync(file.url, { mimeType: file.mimeType }),

  async saveToFiles(file) {
    const directory = await Directory.pickDirectoryAsync().catch(ignoreDismissal);
    if (!directory) return 'cancelled';
    await new File(file.url).copy(directory, { overwrite: true });
    return 'saved';
  },

  async saveToGallery(file) {
    const isWriteOnly = true;
    const permission = await requestPermissionsAsync(isWriteOnly, []);
    if (!permission.granted) return 'permission_denied';
    await Asset.create(file.url);
    return 'saved';
  },
};
