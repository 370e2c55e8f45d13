import { Directory, File } from 'expo-file-system';

import type { FileStore } from '../types';

export function createFileStore(parent: Directory, directoryName: string): FileStore {
  const directory = new Directory(parent, directoryName);
  const getFile = (name: string) => new File(directory, name);

  return {
    async write(name, content) {
      directory.create({ idempotent: true });
      // A write that fails midway must not leave a partial file under the final name.
      const partialFile = getFile(`${name}.partial`);
      partialFile.write(content);
      partialFile.moveSync(getFile(name), { overwrite: true });
      return getFile(name).uri;
    },
    read: (name) => getFile(name).bytes(),
    getUrl: (name) => (getFile(name).exists ? getFile(name).uri : null),
    list: () =>
      (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, byteCount: file.size, modifiedAt: file.lastModified ?? 0 })),
    remove: (name) => getFile(name).delete(),
  };
}
