import { createHash, createHmac } from 'node:crypto';

export function computeHash(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/** For values that are few enough to enumerate, such as six-digit codes and IP addresses. */
export function computeKeyedHash(hashKey: string, content: string): string {
  return createHmac('sha256', hashKey).update(content).digest('hex');
}
