import { createHash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** What is stored in place of a secret. A fast hash is enough for 256 random bits. */
export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
