import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

/** Returns the IV, the ciphertext and the authentication tag, concatenated and in base64. */
export function encryptToken(token: string, key: Buffer): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv, { authTagLength: AUTH_TAG_LENGTH });
  const parts = [iv, cipher.update(token, 'utf8'), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

/** Throws when `encryptedToken` was modified or was encrypted with another key. */
export function decryptToken(encryptedToken: string, key: Buffer): string {
  const bytes = Buffer.from(encryptedToken, 'base64');
  const iv = bytes.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, key, iv, { authTagLength: AUTH_TAG_LENGTH });
  decipher.setAuthTag(bytes.subarray(-AUTH_TAG_LENGTH));
  const ciphertext = bytes.subarray(IV_LENGTH, -AUTH_TAG_LENGTH);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
}
