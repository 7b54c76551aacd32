import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import type { Config } from '../../config.js';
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

export async function hashNewPin(config: Config, pin: string): Promise<string> {
  if (isWeakPin(pin)) {
    throw new ApiError(
      'PIN_TOO_WEAK',
      'The PIN must not be one repeated digit or consecutive digits'
    );
  }
  const secret = Buffer.from(config.PIN_HASH_SECRET);
  return enqueueHash(() => hash(pin, { ...ARGON2_OPTIONS, secret }));
}

export async function verifyPinHash(
  config: Config,
  pinHash: string,
  pin: string
): Promise<boolean> {
  const secret = Buffer.from(config.PIN_HASH_SECRET);
  return enqueueHash(() => verify(pinHash, pin, { secret }));
}
