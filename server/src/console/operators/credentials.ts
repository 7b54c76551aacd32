import { hash, verify } from '@node-rs/argon2';
import { Secret, TOTP } from 'otpauth';
import { generateSecret } from '../../crypto.js';
import { ARGON2_OPTIONS } from '../../modules/auth/pinHash.js';
import { normalizeDigits } from '../../text/digits.js';

export interface OperatorCredentials {
  username: string;
  password: string;
  /** Base32. */
  totpSecret: string;
}

export function generateCredentials(username: string): OperatorCredentials {
  return {
    username,
    password: generateSecret(),
    totpSecret: new Secret().base32,
  };
}

export function hashPassword(password: string): Promise<string> {
  return hash(password, ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which usernames exist. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password);
}

/** Returns the URI that an authenticator app reads from a QR code. */
export function formatTotpUri({
  username,
  totpSecret,
}: OperatorCredentials): string {
  return new TOTP({
    issuer: 'Jikapay',
    label: username,
    secret: totpSecret,
  }).toString();
}

/**
 * Returns the time step of `typedCode`, if it is within one step of now. Like
 * the authenticator app, it reads the system time and not the injected clock.
 */
export function findTotpStep(
  totpSecret: string,
  typedCode: string
): number | undefined {
  const token = normalizeDigits(typedCode);
  if (!/^\d{6}$/.test(token)) {
    return undefined;
  }
  const totp = new TOTP({ secret: totpSecret });
  const timestamp = Date.now();
  const stepOffset = totp.validate({ token, timestamp, window: 1 });
  return stepOffset === null
    ? undefined
    : totp.counter({ timestamp }) + stepOffset;
}
