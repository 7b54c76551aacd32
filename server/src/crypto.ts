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
import type { Config } from './config.js';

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

/** The primary key is first. */
export function listHmacKeys({
  HMAC_KEY,
  HMAC_KEY_SECONDARY,
}: Config): string[] {
  return HMAC_KEY_SECONDARY ? [HMAC_KEY, HMAC_KEY_SECONDARY] : [HMAC_KEY];
}

/** Lists every HMAC that `value` may have been stored as. */
export function listHmacs(config: Config, value: string): string[] {
  return listHmacKeys(config).map((key) => computeHmac(key, value));
}

/** Finds the row that is stored under an HMAC of `value`. */
export async function findByHmac<Row>(
  config: Config,
  value: string,
  findRow: (hmac: string) => Promise<Row | undefined>
): Promise<Row | undefined> {
  const rows = await Promise.all(listHmacs(config, value).map(findRow));
  return rows.find((row) => row !== undefined);
}

/** Compares in constant time. */
export function areSecretsEqual(left: string, right: string): boolean {
  return timingSafeEqual(
    hash('sha256', left, 'buffer'),
    hash('sha256', right, 'buffer')
  );
}

/** Returns the IV, the authentication tag and the ciphertext, concatenated. */
export function encryptData(
  config: Config,
  plaintext: string | Buffer
): Buffer {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(CIPHER, config.ENCRYPTION_KEY, iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
}

/** Returns undefined if `key` did not encrypt the data. */
export function decryptWithKey(
  key: Buffer,
  encrypted: Buffer
): Buffer | undefined {
  const ciphertextOffset = IV_LENGTH + AUTH_TAG_LENGTH;
  const iv = encrypted.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv(CIPHER, key, iv, {
    authTagLength: AUTH_TAG_LENGTH,
  });
  decipher.setAuthTag(encrypted.subarray(IV_LENGTH, ciphertextOffset));
  const plaintext = decipher.update(encrypted.subarray(ciphertextOffset));
  try {
    return Buffer.concat([plaintext, decipher.final()]);
  } catch {
    return undefined;
  }
}

export function decryptData(
  { ENCRYPTION_KEY, ENCRYPTION_KEY_SECONDARY }: Config,
  encrypted: Buffer
): Buffer {
  const plaintext =
    decryptWithKey(ENCRYPTION_KEY, encrypted) ??
    (ENCRYPTION_KEY_SECONDARY &&
      decryptWithKey(ENCRYPTION_KEY_SECONDARY, encrypted));
  if (!plaintext) {
    throw new Error(
      'Neither ENCRYPTION_KEY nor ENCRYPTION_KEY_SECONDARY decrypts the data'
    );
  }
  return plaintext;
}
