import type { MediaKind, RefusalDetails } from '@chaikha/domain';
import { randomUUID } from 'node:crypto';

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
    const response = await fetch(`${functionsUrl}/media/${path}`, {
      method,
      headers: { Authorization: `Bearer ${await getIdToken()}`, 'Content-Type': 'application/octet-stream' },
      body: content && new Uint8Array(content),
    });
    if (response.ok) return response;

    if (!response.headers.get('Content-Type')?.includes('json'))
      throw new Error(`The media function answered ${method} with status ${response.status}.`);
    const { reason } = (await response.json()) as RefusalDetails;
    throw new OfficeError(reason, `The media function refused the file: ${reason}.`);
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
