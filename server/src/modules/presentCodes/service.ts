import { computeHmac, generateDigits, generateId } from '../../crypto.js';
import type { Connection, Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { addMilliseconds, MINUTE_MS } from '../../time.js';
import type { RequestBody, Schemas } from '../../types/api.js';
import { assertAccountActive, getUserAccount } from '../accounts/access.js';
import { getPinCounter, runWithCredential } from '../auth/credentialService.js';
import { findLockoutError } from '../auth/lockout.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { assertKycApproved } from '../kyc/service.js';
import {
  cancelSeries,
  cancelUserPresentCodes,
  deactivatePresentCode,
  findPresentCode,
  insertPresentCode,
  isSeriesUsed,
  markPresentCodeUsed,
  type PresentCode,
} from './repository.js';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const SERIES_LIFETIME_MS = 15 * MINUTE_MS;
const RANDOM_DIGIT_COUNT = 12;
const MAX_TOKEN_ATTEMPT_COUNT = 5;

type IssuedCode = Schemas['PresentCode'];

async function issueCode(
  { config, clock }: Dependencies,
  connection: Connection,
  series: Pick<
    PresentCode,
    'userId' | 'accountId' | 'seriesId' | 'replaceableUntil'
  >
): Promise<IssuedCode> {
  assertAccountActive(
    await getUserAccount(connection, series.userId, series.accountId)
  );
  const now = clock.now();
  for (
    let attemptCount = 0;
    attemptCount < MAX_TOKEN_ATTEMPT_COUNT;
    attemptCount++
  ) {
    const token =
      config.PRESENT_CODE_PROVIDER_CODE + generateDigits(RANDOM_DIGIT_COUNT);
    const code: PresentCode = {
      ...series,
      id: generateId(),
      tokenHash: computeHmac(config.HMAC_KEY, token),
      status: 'active',
      expiresAt: addMilliseconds(now, CODE_LIFETIME_MS),
    };
    if (await insertPresentCode(connection, code)) {
      return {
        id: code.id,
        accountId: code.accountId,
        token,
        issuedAt: now.toISOString(),
        expiresAt: code.expiresAt.toISOString(),
      };
    }
  }
  throw new Error(
    `No unused present code token in ${MAX_TOKEN_ATTEMPT_COUNT} attempts`
  );
}

export async function getUserCode(
  database: Queryable,
  userId: string,
  codeId: string
): Promise<PresentCode> {
  const code = await findPresentCode(database, codeId);
  if (code?.userId !== userId) {
    throw createNotFoundError('Present code', codeId);
  }
  return code;
}

export function createPresentCode(
  dependencies: Dependencies,
  session: Session,
  { accountId, ...credential }: RequestBody<'createPresentCode'>
): Promise<IssuedCode> {
  return runWithCredential(
    dependencies,
    session,
    credential,
    async (connection, user) => {
      assertKycApproved(user);
      const now = dependencies.clock.now();
      await cancelUserPresentCodes(connection, user.id, now);
      return issueCode(dependencies, connection, {
        userId: user.id,
        accountId,
        seriesId: generateId(),
        replaceableUntil: addMilliseconds(now, SERIES_LIFETIME_MS),
      });
    }
  );
}

/** Any code of a series identifies it, so a replacement whose response was lost can be repeated. */
export function replacePresentCode(
  dependencies: Dependencies,
  session: Session,
  codeId: string,
  accountId: string
): Promise<IssuedCode> {
  return runWithSessionUser(dependencies, session, async (connection, user) => {
    const now = dependencies.clock.now();
    const code = await getUserCode(connection, user.id, codeId);
    if (await isSeriesUsed(connection, code)) {
      throw new ApiError(
        'PRESENT_CODE_USED',
        `A code in the series of ${codeId} has been charged`
      );
    }
    const lockoutError = findLockoutError(getPinCounter(user, 'session'), now);
    if (lockoutError) {
      throw lockoutError;
    }
    if (code.replaceableUntil <= now) {
      throw new ApiError(
        'CREDENTIAL_REQUIRED',
        `Code ${codeId} was replaceable until ${code.replaceableUntil.toISOString()}`
      );
    }
    await deactivatePresentCode(connection, user.id, now);
    return issueCode(dependencies, connection, { ...code, accountId });
  });
}

/** Also cancels a replacement that was in flight when the user left the screen. */
export function cancelPresentCode(
  dependencies: Dependencies,
  session: Session,
  codeId: string
): Promise<void> {
  return runWithSessionUser(dependencies, session, async (connection, user) => {
    const code = await getUserCode(connection, user.id, codeId);
    await cancelSeries(connection, code, dependencies.clock.now());
  });
}

/** Marks the code as used, or throws. `connection` must hold the lock of the code's user. */
export async function consumePresentCode(
  connection: Connection,
  codeId: string,
  now: Date
): Promise<void> {
  if (await markPresentCodeUsed(connection, codeId, now)) {
    return;
  }
  const code = await findPresentCode(connection, codeId);
  throw code?.status === 'used'
    ? new ApiError('PRESENT_CODE_USED', 'token has already been charged')
    : new ApiError(
        'PRESENT_CODE_EXPIRED',
        'token has expired or was cancelled'
      );
}
