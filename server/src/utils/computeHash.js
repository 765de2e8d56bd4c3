import { createHash } from 'node:crypto';

export function computeHash(text) {
  return createHash('sha256').update(text).digest();
}
