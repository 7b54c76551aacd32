import {
  computeHmac,
  findByHmac,
  generateDigits,
  listHmacs,
} from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import type { RateLimiter } from '../../db/RateLimiter.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { normalizeDigits } from '../../text/digits.js';
import {
  addMilliseconds,
  getSecondsUntil,
  MINUTE_MS,
  SECOND_MS,
} from '../../time.js';
import type { Schemas } from '../../types/api.js';
import {
  countCodeFailure,
  deleteCode,
  deleteUntriedCode,
  findCode,
  insertCode,
  lockCode,
} from './repository.js';

const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 3;
const COOLDOWN_MS = MINUTE_MS;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;

interface CodeRequest {
  /** What the code proves. One subject has one code at a time. */
  subject: string;
  recipient: string;
  /** Limits the codes that `senderKey` has sent, to any recipient. */
  senderLimiter: RateLimiter;
  senderKey: string;
}

/** Binds a code to the user who requested it, so that it proves nothing in a sign-in or for another user. */
export function getUserCodeSubject(userId: string, recipient: string): string {
  return `${userId}:${recipient}`;
}

function createCooldownError(sentAt: Date, now: Date): ApiError {
  const retryAfterSeconds = getSecondsUntil(
    addMilliseconds(sentAt, COOLDOWN_MS),
    now
  );
  return new ApiError(
    'CODE_COOLDOWN',
    `The next code can be sent in ${retryAfterSeconds} s`,
    { retryAfterSeconds }
  );
}

function createWrongCodeError(failureCount: number): ApiError {
  const remainingAttemptCount = MAX_ATTEMPT_COUNT - failureCount;
  return remainingAttemptCount > 0
    ? new ApiError('CODE_INCORRECT', 'code is wrong', {
        field: 'code',
        remainingAttemptCount,
      })
    : new ApiError('CODE_LOCKED', `code was wrong ${MAX_ATTEMPT_COUNT} times`, {
        field: 'code',
      });
}

/** Stores a new code, counts it against the daily limits of its sender and recipient, and delivers it. */
export async function sendVerificationCode(
  { pool, config, clock, rateLimiters }: Dependencies,
  { subject, recipient, senderLimiter, senderKey }: CodeRequest,
  deliverCode: (code: string) => Promise<void>
): Promise<Schemas['VerificationChallenge']> {
  const now = clock.now();
  const subjectHash = computeHmac(config.HMAC_KEY, subject);
  const previousCode = await findByHmac(config, subject, (hmac) =>
    findCode(pool, hmac)
  );
  if (previousCode && now < addMilliseconds(previousCode.sentAt, COOLDOWN_MS)) {
    throw createCooldownError(previousCode.sentAt, now);
  }
  const recipientHash = computeHmac(config.HMAC_KEY, recipient);
  await senderLimiter.countUse(senderKey);
  await rateLimiters.codesPerRecipient.countUse(recipientHash);

  async function undoCounts(): Promise<void> {
    await senderLimiter.undoUse(senderKey);
    await rateLimiters.codesPerRecipient.undoUse(recipientHash);
  }

  const code = generateDigits(CODE_LENGTH);
  const storedCode = {
    subjectHash,
    codeHash: computeHmac(config.HMAC_KEY, subjectHash + code),
    sentAt: now,
  };
  const isStored = await runInTransaction(pool, async (connection) => {
    if (previousCode) {
      await deleteCode(connection, previousCode);
    }
    return insertCode(connection, storedCode);
  });
  // A concurrent request has stored a code since `previousCode` was read.
  if (!isStored) {
    await undoCounts();
    throw createCooldownError(now, now);
  }

  try {
    await deliverCode(code);
  } catch (error) {
    // An undelivered code does not count, unless it was tried: the cooldown and the cap also bound guesses.
    if (await deleteUntriedCode(pool, storedCode)) {
      await undoCounts();
    }
    throw error;
  }
  return {
    resendAfterSeconds: COOLDOWN_MS / SECOND_MS,
    expiresInSeconds: CODE_LIFETIME_MS / SECOND_MS,
  };
}

/**
 * Deletes the code of `subject` if `code` matches it. Otherwise it counts the failure
 * and returns the refusal, for the caller to throw after the commit.
 */
export async function consumeVerificationCode(
  { config, clock }: Dependencies,
  connection: Connection,
  { subject, code }: { subject: string; code: string }
): Promise<ApiError | undefined> {
  const storedCode = await findByHmac(config, subject, (hmac) =>
    lockCode(connection, hmac)
  );
  if (
    !storedCode ||
    clock.now() >= addMilliseconds(storedCode.sentAt, CODE_LIFETIME_MS)
  ) {
    return new ApiError(
      'CODE_EXPIRED',
      'No unexpired code exists for this recipient',
      { field: 'code' }
    );
  }
  if (storedCode.failureCount >= MAX_ATTEMPT_COUNT) {
    return createWrongCodeError(storedCode.failureCount);
  }
  const { subjectHash, codeHash } = storedCode;
  if (
    !listHmacs(config, subjectHash + normalizeDigits(code)).includes(codeHash)
  ) {
    await countCodeFailure(connection, subjectHash);
    return createWrongCodeError(storedCode.failureCount + 1);
  }
  await deleteCode(connection, storedCode);
  return undefined;
}
