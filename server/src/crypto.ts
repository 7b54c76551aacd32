import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';
import { v7 as uuidV7 } from 'uuid';

const CIPHER = 'aes-256-gcm';
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

/** Returns a UUID that sorts by creation time. */
export function generateId(): string {
  return uuidV7();
}

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** `digitCount` is at most 14, the range of `randomInt`. */
export function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** For values that are public, or too long to guess. */
export function computeHash(value: string): string {
  return hash('sha256', value);
}

/** For signatures, and for secrets short enough to be guessed from a plain hash. */
export function computeHmac(key: string, value: string | Buffer): string {
  return createHmac('sha256', key).update(value).digest('hex');
}

/** Compares in constant time. */
export function areSecretsEqual(left: string, right: string): boolean {
  return timingSafeEqual(
    hash('sha256', left, 'buffer'),
    hash('sha256', right, 'buffer')
  );
}

/** Returns the IV, the authentication tag and the ciphertext, concatenated. */
export function encryptData(key: Buffer, plaintext: string | Buffer): Buffer {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(CIPHER, key, iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
}

export function decryptData(key: Buffer, encrypted: Buffer): Buffer {
  const ciphertextOffset = IV_LENGTH + AUTH_TAG_LENGTH;
  const decipher = createDecipheriv(
    CIPHER,
    key,
    encrypted.subarray(0, IV_LENGTH),
    {
      authTagLength: AUTH_TAG_LENGTH,
    }
  );
  decipher.setAuthTag(encrypted.subarray(IV_LENGTH, ciphertextOffset));
  return Buffer.concat([
    decipher.update(encrypted.subarray(ciphertextOffset)),
    decipher.final(),
  ]);
}
