import { createHmac, hash, timingSafeEqual } from 'node:crypto';

export function signReference(reference: string, secret: string): string {
  return createHmac('sha256', secret).update(reference).digest('hex');
}

/** Compares in constant time. Hashing gives `timingSafeEqual` the equal lengths that it requires. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}
