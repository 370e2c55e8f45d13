import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { BlobStore } from '../../functions/src/core/services';

export function createDiskBlobStore(getDirectory: () => string): BlobStore {
  // Hexadecimal names keep keys that differ only in case apart on macOS and Windows.
  const getFilePath = (key: string) => join(getDirectory(), Buffer.from(key).toString('hex'));

  return {
    async write(key, content) {
      const temporaryPath = join(getDirectory(), `${randomUUID()}.tmp`);
      await mkdir(getDirectory(), { recursive: true });
      await writeFile(temporaryPath, content);
      await rename(temporaryPath, getFilePath(key));
    },

    read: (key) =>
      readFile(getFilePath(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),

    remove: (key) => rm(getFilePath(key), { force: true }),
  };
}
