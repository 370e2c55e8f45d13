import type { ResidentMediaKind } from '@chaikha/domain';
import pRetry from 'p-retry';

import type { FileStore, Services } from '@/services';

import { AppError, applyTimeout, isTransientError, parseRefusal } from './errors';

const UPLOAD_RETRY_COUNT = 2;
const UPLOAD_RETRY_DELAY_MS = 500;
const TRANSFER_TIMEOUT_MS = 40_000;
const MAX_CACHE_BYTES = 100_000_000;

export interface MediaStore {
  /**
   * Uploads the attachment named `file` (see `saveAttachment`) and resolves to its key, which is that name. Repeating
   * an upload is safe.
   */
  upload(file: string, kind: ResidentMediaKind, membershipId: string): Promise<string>;
  /** Resolves to a local URL, downloading once. Rejects with reason `not_found` for a missing or inaccessible key. */
  getUrl(key: string): Promise<string>;
  /** Resolves to the local URL of a copy called `fileName`, for share sheets that show the name. */
  getNamedCopyUrl(key: string, fileName: string): Promise<string>;
  remove(key: string): Promise<void>;
}

/** Keys from the office can contain any character. */
function getCacheFileName(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function evictOldestFiles(cacheFiles: FileStore) {
  let byteCount = 0;
  for (const file of cacheFiles.list().sort((first, second) => second.modifiedAt - first.modifiedAt)) {
    byteCount += file.byteCount;
    if (byteCount > MAX_CACHE_BYTES) cacheFiles.remove(file.name);
  }
}

export function createMediaStore({ backend, attachmentFiles, cacheFiles }: Services): MediaStore {
  async function sendRequest(path: string, request: RequestInit): Promise<Uint8Array> {
    const controller = new AbortController();
    const transferContent = async () => {
      await backend.auth.authStateReady();
      const user = backend.auth.currentUser;
      const response = await fetch(`${backend.mediaUrl}/${path}`, {
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${await user?.getIdToken()}` },
        signal: controller.signal,
      });
      if (!response.ok) throw parseRefusal(await response.json()) ?? new AppError('unreachable');
      const content = new Uint8Array(await response.arrayBuffer());
      // A transfer that ends after sign-out must not refill the erased cache.
      if (backend.auth.currentUser !== user) throw new AppError('session_ended');
      return content;
    };

    try {
      return await applyTimeout(transferContent(), TRANSFER_TIMEOUT_MS);
    } catch (error) {
      controller.abort();
      throw error instanceof AppError ? error : new AppError('unreachable');
    }
  }

  async function writeCacheFile(name: string, content: Uint8Array): Promise<string> {
    evictOldestFiles(cacheFiles);
    return cacheFiles.write(name, content).catch(() => Promise.reject(new AppError('storage_full')));
  }

  async function getUrl(key: string): Promise<string> {
    const name = getCacheFileName(key);
    return (
      attachmentFiles.getUrl(name) ??
      cacheFiles.getUrl(name) ??
      writeCacheFile(name, await sendRequest(encodeURIComponent(key), { method: 'GET' }))
    );
  }

  return {
    getUrl,

    async upload(file, kind, membershipId) {
      const content = await attachmentFiles.read(file).catch(() => Promise.reject(new AppError('photo_unreadable')));
      const path = `${file}?kind=${kind}&membershipId=${encodeURIComponent(membershipId)}`;
      const request = { method: 'PUT', headers: { 'Content-Type': 'image/jpeg' }, body: new Uint8Array(content) };
      try {
        await pRetry(() => sendRequest(path, request), {
          retries: UPLOAD_RETRY_COUNT,
          minTimeout: UPLOAD_RETRY_DELAY_MS,
          shouldRetry: isTransientError,
        });
      } catch (error) {
        throw isTransientError(error) ? new AppError('upload_failed') : error;
      }
      return file;
    },

    async getNamedCopyUrl(key, fileName) {
      await getUrl(key);
      return writeCacheFile(fileName, await cacheFiles.read(getCacheFileName(key)));
    },

    async remove(key) {
      await sendRequest(encodeURIComponent(key), { method: 'DELETE' });
    },
  };
}
