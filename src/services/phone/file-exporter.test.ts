import { Directory } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printAsync } from 'expo-print';

import { fileExporter } from './file-exporter';

jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const FILE = { url: 'file:///cache/Receipt.pdf', name: 'Receipt.pdf', mimeType: 'application/pdf' };

const createNativeError = (code: string) => Object.assign(new Error(`The call failed with ${code}.`), { code });

test('does not report a dismissed print sheet as a failure', async () => {
  jest.mocked(printAsync).mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

  await expect(fileExporter.viewPdf(FILE)).resolves.toBeUndefined();
});

test('reports a PDF that cannot be opened', async () => {
  jest.mocked(printAsync).mockRejectedValue(createNativeError('ERR_INVALID_URL'));

  await expect(fileExporter.viewPdf(FILE)).rejects.toMatchObject({ code: 'ERR_INVALID_URL' });
});

test.each([
  ['Android', 'ERR_PICKER_CANCELLED'],
  ['iOS', 'ERR_FILE_PICKING_CANCELLED'],
])('reports a dismissed directory picker on %s as cancelled', async (_platform, code) => {
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createNativeError(code));

  expect(await fileExporter.saveToFiles(FILE)).toBe('cancelled');
});

test('saves nothing to the gallery when the permission is denied', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await fileExporter.saveToGallery(FILE)).toBe('permission_denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
