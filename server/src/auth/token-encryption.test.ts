import { describe, expect, it } from 'vitest';
import { decryptToken, encryptToken } from './token-encryption.js';

const KEY = Buffer.alloc(32, 1);

describe('token encryption', () => {
  it('decrypts to the original token', () => {
    expect(decryptToken(encryptToken('token', KEY), KEY)).toBe('token');
  });

  it('produces a different ciphertext each time', () => {
    expect(encryptToken('token', KEY)).not.toBe(encryptToken('token', KEY));
  });

  it('throws for another key', () => {
    const encryptedToken = encryptToken('token', KEY);

    expect(() => decryptToken(encryptedToken, Buffer.alloc(32, 2))).toThrow('authenticate');
  });
});
