import { FUNCTIONS_REGION } from '@chaikha/domain';

import { DEMO_PROJECT_ID, getPorts, LOOPBACK_HOST, TEST_PORT_OFFSET } from '../../dev/environment';

export const ports = getPorts(Number(process.env.CHAIKHA_PORT_OFFSET ?? TEST_PORT_OFFSET));

export const OFFICE_URL = `http://${LOOPBACK_HOST}:${ports.office}`;
export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${ports.functions}/${DEMO_PROJECT_ID}/${FUNCTIONS_REGION}`;
const AUTH_URL = `http://${LOOPBACK_HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1`;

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

export async function callFunction(name: string, input: unknown, idToken?: string) {
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : undefined;
  const { result } = await postJson(`${FUNCTIONS_URL}/${name}`, { data: input ?? null }, headers);
  return result;
}

export async function exchangeCustomToken(customToken: string): Promise<string> {
  const { idToken } = await postJson(`${AUTH_URL}/accounts:signInWithCustomToken?key=demo`, {
    token: customToken,
    returnSecureToken: true,
  });
  return idToken;
}
