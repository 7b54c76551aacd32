import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import type { Config } from '../../config.js';
import { computeHash, computeHmac } from '../../crypto.js';
import { ApiError, createUnavailableError } from '../../errors.js';

/** The OWASP minimum for argon2id, which is the library's default algorithm. */
export const ARGON2_OPTIONS = {
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
};

// Each of libuv's four threads has its next hash ready, and a DNS lookup or an image waits for two at most.
const limitConcurrency = pLimit(8);
const MAX_QUEUE_LENGTH = 500;

function enqueueHash<Result>(
  computeHash: () => Promise<Result>
): Promise<Result> {
  if (limitConcurrency.pendingCount >= MAX_QUEUE_LENGTH) {
    throw createUnavailableError(
      `${MAX_QUEUE_LENGTH} PIN checks are already queued`
    );
  }
  return limitConcurrency(computeHash);
}

function isWeakPin(pin: string): boolean {
  return (
    /^(\d)\1+$/.test(pin) ||
    '0123456789'.includes(pin) ||
    '9876543210'.includes(pin)
  );
}

/** A stored hash ends with this, which identifies its secret. A hash from schema 8 has no suffix. */
export function getSecretSuffix(secret: string): string {
  return `#${computeHmac(secret, 'suffix').slice(0, 8)}`;
}

async function computePinHash(
  { PIN_HASH_SECRET }: Config,
  pin: string,
  salt?: Buffer
): Promise<string> {
  const options = {
    ...ARGON2_OPTIONS,
    secret: Buffer.from(PIN_HASH_SECRET),
    salt,
  };
  return (
    (await enqueueHash(() => hash(pin, options))) +
    getSecretSuffix(PIN_HASH_SECRET)
  );
}

export async function hashNewPin(config: Config, pin: string): Promise<string> {
  if (isWeakPin(pin)) {
    throw new ApiError(
      'PIN_TOO_WEAK',
      'The PIN must not be one repeated digit or consecutive digits'
    );
  }
  return computePinHash(config, pin);
}

/** Lists the configured secrets that `pinHash` may have been made with. */
export function listCandidateSecrets(
  config: Config,
  pinHash: string
): string[] {
  return [config.PIN_HASH_SECRET, config.PIN_HASH_SECRET_SECONDARY]
    .filter((secret) => secret !== undefined)
    .filter(
      (secret) =>
        !pinHash.includes('#') || pinHash.endsWith(getSecretSuffix(secret))
    );
}

export async function verifyPinHash(
  config: Config,
  pinHash: string,
  pin: string
): Promise<boolean> {
  const argon2Hash = pinHash.replace(/#.*/, '');
  for (const secret of listCandidateSecrets(config, pinHash)) {
    if (
      await enqueueHash(() =>
        verify(argon2Hash, pin, { secret: Buffer.from(secret) })
      )
    ) {
      return true;
    }
  }
  return false;
}

/** Returns the hash of a verified `pin` under the primary secret, which usually is `pinHash`. */
export async function renewPinHash(
  config: Config,
  pinHash: string,
  pin: string
): Promise<string> {
  if (pinHash.endsWith(getSecretSuffix(config.PIN_HASH_SECRET))) {
    return pinHash;
  }
  // The salt is derived, so that concurrent requests arrive at the same hash.
  return computePinHash(config, pin, Buffer.from(computeHash(pinHash), 'hex'));
}
