import { computeHmac, generateDigits } from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { consumeRateLimit } from '../../rateLimits.js';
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
  lockCode,
  replaceCode,
} from './repository.js';

const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 3;
const COOLDOWN_MS = MINUTE_MS;
const CODE_LIFETIME_MS = 5 * MINUTE_MS;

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

/** Stores a new code for `subject`, counts it against the daily cap of `recipient`, and delivers it. */
export async function sendVerificationCode(
  { pool, config, clock, rateLimiters }: Dependencies,
  { subject, recipient }: { subject: string; recipient: string },
  deliverCode: (code: string) => Promise<void>
): Promise<Schemas['VerificationChallenge']> {
  const now = clock.now();
  const subjectHash = computeHmac(config.HMAC_KEY, subject);
  const previousCode = await findCode(pool, subjectHash);
  if (previousCode && now < addMilliseconds(previousCode.sentAt, COOLDOWN_MS)) {
    throw createCooldownError(previousCode.sentAt, now);
  }
  const recipientHash = computeHmac(config.HMAC_KEY, recipient);
  await consumeRateLimit(rateLimiters.codesPerRecipient, recipientHash);

  const code = generateDigits(CODE_LENGTH);
  const storedCode = {
    subjectHash,
    codeHash: computeHmac(config.HMAC_KEY, subjectHash + code),
    sentAt: now,
  };
  const isStored = await runInTransaction(pool, (connection) =>
    replaceCode(connection, previousCode, storedCode)
  );
  if (!isStored) {
    await rateLimiters.codesPerRecipient.reward(recipientHash);
    throw createCooldownError(now, now);
  }

  try {
    await deliverCode(code);
  } catch (error) {
    // An undelivered code does not count, unless it was tried: the cooldown and the cap also bound guesses.
    if (await deleteUntriedCode(pool, storedCode)) {
      await rateLimiters.codesPerRecipient.reward(recipientHash);
    }
    throw error;
  }
  return {
    resendAfterSeconds: COOLDOWN_MS / SECOND_MS,
    expiresInSeconds: CODE_LIFETIME_MS / SECOND_MS,
  };
}

/** Consumes the code of `subject` and runs `callback` in the same database transaction. */
export function runWithVerificationCode<Result>(
  { pool, config, clock }: Dependencies,
  { subject, code }: { subject: string; code: string },
  callback: (connection: Connection) => Promise<Result>
): Promise<Result> {
  const subjectHash = computeHmac(config.HMAC_KEY, subject);
  const codeHash = computeHmac(
    config.HMAC_KEY,
    subjectHash + normalizeDigits(code)
  );

  return runInTransaction(pool, async (connection) => {
    const storedCode = await lockCode(connection, subjectHash);
    if (
      !storedCode ||
      clock.now() >= addMilliseconds(storedCode.sentAt, CODE_LIFETIME_MS)
    ) {
      throw new ApiError(
        'CODE_EXPIRED',
        'No unexpired code exists for this recipient',
        { field: 'code' }
      );
    }
    if (storedCode.failureCount >= MAX_ATTEMPT_COUNT) {
      throw createWrongCodeError(storedCode.failureCount);
    }
    if (storedCode.codeHash !== codeHash) {
      await countCodeFailure(connection, subjectHash);
      // The thrown error would otherwise roll the count back.
      await connection.commit();
      throw createWrongCodeError(storedCode.failureCount + 1);
    }
    await deleteCode(connection, storedCode);
    return callback(connection);
  });
}
