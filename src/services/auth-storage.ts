import type { KeyValueStorage } from './types';

// Firebase's stored user is ASCII, so a chunk of this many characters is under the 2,048-byte limit.
const CHUNK_LENGTH = 2000;

interface ChunkIndex {
  generation: 0 | 1;
  chunkCount: number;
}

/**
 * Adapts secure storage to Firebase Auth, whose key has forbidden characters and whose value exceeds the size limit.
 * Chunks are written under the unused generation before the index points to them, so an interrupted write leaves the
 * previous value whole.
 */
export function createAuthStorage(secureStorage: KeyValueStorage): KeyValueStorage {
  const getIndexKey = (key: string) => key.replace(/[^\w.-]/g, '_');

  const getChunkKeys = (key: string, { generation, chunkCount }: ChunkIndex) =>
    Array.from({ length: chunkCount }, (_, index) => `${getIndexKey(key)}.${generation}.${index}`);

  async function readIndex(key: string): Promise<ChunkIndex | null> {
    const json = await secureStorage.getItem(getIndexKey(key));
    return json === null ? null : JSON.parse(json);
  }

  async function removeChunks(key: string, chunkIndex: ChunkIndex | null) {
    if (chunkIndex) await Promise.all(getChunkKeys(key, chunkIndex).map((name) => secureStorage.removeItem(name)));
  }

  return {
    async getItem(key) {
      const chunkIndex = await readIndex(key);
      if (!chunkIndex) return null;
      const chunks = await Promise.all(getChunkKeys(key, chunkIndex).map((name) => secureStorage.getItem(name)));
      return chunks.includes(null) ? null : chunks.join('');
    },

    async setItem(key, value) {
      const previousIndex = await readIndex(key);
      const nextIndex: ChunkIndex = {
        generation: previousIndex?.generation === 0 ? 1 : 0,
        chunkCount: Math.ceil(value.length / CHUNK_LENGTH),
      };
      await Promise.all(
        getChunkKeys(key, nextIndex).map((name, index) =>
          secureStorage.setItem(name, value.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH)),
        ),
      );
      await secureStorage.setItem(getIndexKey(key), JSON.stringify(nextIndex));
      await removeChunks(key, previousIndex);
    },

    async removeItem(key) {
      const chunkIndex = await readIndex(key);
      await secureStorage.removeItem(getIndexKey(key));
      await removeChunks(key, chunkIndex);
    },
  };
}
