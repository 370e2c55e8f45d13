// The tests import this file in the React Native environment too, so it uses only fetch.
import { FUNCTIONS_REGION } from '@chaikha/domain';

import { DEMO_PROJECT_ID, type EmulatorAddress } from '../environment';

async function readBody(response: Response) {
  // response.json() would create objects outside Jest's realm, which the Firestore SDK refuses to write.
  const text = await response.text();
  return { text, json: response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : undefined };
}

/** An error status rejects with `{ status, details }`, where `details` is a callable error's or else the JSON body. */
async function assertSuccess(response: Response): Promise<void> {
  if (response.ok) return;
  const { text, json } = await readBody(response);
  const error = new Error(`${response.url} responded with status ${response.status}: ${text}`);
  throw Object.assign(error, { status: response.status, details: json?.error?.details ?? json });
}

/** Resolves to the response's JSON, or rejects as `assertSuccess` does. */
export async function readJson(response: Response) {
  await assertSuccess(response);
  return (await readBody(response)).json;
}

/** Sends `content` to the media function at `url`. Rejects as `assertSuccess` does. */
export async function sendMediaRequest(method: string, url: string, idToken: string, content?: Uint8Array) {
  const response = await fetch(url, {
    method,
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/octet-stream' },
    body: content && new Uint8Array(content),
  });
  await assertSuccess(response);
  return response;
}

export async function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return readJson(response);
}

export type EmulatorClient = ReturnType<typeof createEmulatorClient>;

export function createEmulatorClient({ host, ports }: EmulatorAddress) {
  const functionsUrl = `http://${host}:${ports.functions}/${DEMO_PROJECT_ID}/${FUNCTIONS_REGION}`;
  const authUrl = `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1`;

  return {
    functionsUrl,

    async callFunction(name: string, input: unknown, idToken?: string) {
      const headers = idToken ? { Authorization: `Bearer ${idToken}` } : undefined;
      const { result } = await postJson(`${functionsUrl}/${name}`, { data: input ?? null }, headers);
      return result;
    },

    /** Resolves to the ID token. */
    async exchangeCustomToken(customToken: string): Promise<string> {
      const { idToken } = await postJson(`${authUrl}/accounts:signInWithCustomToken?key=demo`, {
        token: customToken,
        returnSecureToken: true,
      });
      return idToken;
    },
  };
}
