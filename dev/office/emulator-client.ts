// The tests import this file in the React Native environment too, so it uses only fetch.
import { FUNCTIONS_REGION } from '@chaikha/domain';

import { DEMO_PROJECT_ID, type Ports } from '../environment';

export interface EmulatorAddress {
  host: string;
  ports: Ports;
}

/**
 * Resolves to the response's JSON. An error status rejects with `{ status, details }`, where `details` is a callable
 * error's details or else the whole body.
 */
export async function readJson(response: Response) {
  // response.json() would create objects outside Jest's realm, which the Firestore SDK refuses to write.
  const text = await response.text();
  const body = response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : undefined;
  if (response.ok) return body;

  const error = new Error(`${response.url} answered ${response.status}: ${text}`);
  throw Object.assign(error, { status: response.status, details: body?.error?.details ?? body });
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
