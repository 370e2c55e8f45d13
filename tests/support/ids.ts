import { randomBytes } from 'node:crypto';

/** Returns a unique id that is valid as a document id, a client id and a uid. */
export function createId(): string {
  return randomBytes(10).toString('hex');
}

export function createEmail(): string {
  return `resident-${createId()}@example.com`;
}
