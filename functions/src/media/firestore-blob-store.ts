import { firestore } from '../core/database';
import type { BlobStore } from '../core/services';

// A Firestore document holds at most 1 MiB.
const CHUNK_BYTES = 1_000_000;

function getManifestReference(key: string) {
  return firestore.doc(`mediaBlobs/${key}`);
}

function getChunkReferences(key: string, chunkCount: number) {
  return Array.from({ length: chunkCount }, (_, index) => firestore.doc(`mediaBlobs/${key}/chunks/${index}`));
}

export const firestoreBlobStore: BlobStore = {
  async write(key, content) {
    const chunkCount = Math.ceil(content.length / CHUNK_BYTES);
    await Promise.all(
      getChunkReferences(key, chunkCount).map((chunk, index) =>
        chunk.set({ content: content.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) }),
      ),
    );
    // The manifest is written last, so that a reader never gets part of a file.
    await getManifestReference(key).set({ chunkCount });
  },

  async read(key) {
    const manifest = await getManifestReference(key).get();
    if (!manifest.exists) return null;
    const chunks = await Promise.all(getChunkReferences(key, manifest.get('chunkCount')).map((chunk) => chunk.get()));
    return chunks.every((chunk) => chunk.exists) ? Buffer.concat(chunks.map((chunk) => chunk.get('content'))) : null;
  },

  remove: (key) => firestore.recursiveDelete(getManifestReference(key)),
};
