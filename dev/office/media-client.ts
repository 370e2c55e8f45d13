import type { MediaKind, RefusalDetails } from '@chaikha/domain';
import { randomUUID } from 'node:crypto';

import { sendMediaRequest } from './emulator-client';
import { OfficeError } from './office-error';

export interface MediaScope {
  kind: MediaKind;
  projectId?: string;
  unitId?: string;
  recordId?: string;
  membershipId?: string;
}

export type MediaClient = ReturnType<typeof createMediaClient>;

export function createMediaClient(functionsUrl: string, getIdToken: () => Promise<string>) {
  async function sendRequest(method: string, path: string, content?: Buffer): Promise<Response> {
    const url = `${functionsUrl}/media/${path}`;
    return sendMediaRequest(method, url, await getIdToken(), content).catch((error: { details?: RefusalDetails }) => {
      const reason = error.details?.reason;
      throw reason ? new OfficeError(reason, `The media function refused the file: ${reason}.`) : error;
    });
  }

  /** Returns the new file's key. */
  async function uploadFile(content: Buffer, scope: MediaScope): Promise<string> {
    const key = randomUUID();
    await sendRequest('PUT', `${key}?${new URLSearchParams({ ...scope })}`, content);
    return key;
  }

  return {
    uploadFile,
    uploadFiles: (contents: Buffer[], scope: MediaScope) =>
      Promise.all(contents.map((content) => uploadFile(content, scope))),
    downloadFile: (key: string) => sendRequest('GET', encodeURIComponent(key)),
    deleteFile: (key: string) => sendRequest('DELETE', encodeURIComponent(key)),
  };
}
