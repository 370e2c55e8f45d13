import type { FileStore } from '@/services';

/** A FileStore for the browser preview and for tests. */
export function createMemoryFileStore(createUrl: (name: string, content: Uint8Array) => string): FileStore {
  const files = new Map<string, { content: Uint8Array; url: string; modifiedAt: number }>();

  return {
    async write(name, content) {
      const url = createUrl(name, content);
      files.set(name, { content, url, modifiedAt: Date.now() });
      return url;
    },
    async read(name) {
      const file = files.get(name);
      if (!file) throw new Error(`File ${name} does not exist.`);
      return file.content;
    },
    getUrl: (name) => files.get(name)?.url ?? null,
    list: () =>
      [...files].map(([name, { content, modifiedAt }]) => ({ name, byteCount: content.byteLength, modifiedAt })),
    remove: (name) => void files.delete(name),
  };
}
