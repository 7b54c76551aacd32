import { computeHmac } from '../../crypto.js';
import type { Connection, Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { parseBirthDate } from '../../text/birthDate.js';
import { normalizeDigits } from '../../text/digits.js';
import { parsePhone } from '../../text/phone.js';
import type { Schemas } from '../../types/api.js';
import type { User } from '../../types/user.js';
import { recordActivity } from '../activities/repository.js';
import {
  listFormerPinHashes,
  listRecentPhoneOwnerIds,
} from '../auth/formerCredentialRepository.js';
import { hashNewPin, verifyPinHash } from '../auth/pinHash.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { findLatestCase } from '../kyc/repository.js';
import { cancelUserRequests } from '../paymentRequests/repository.js';
import { enqueueSms } from '../sms/service.js';
import { getUser, updateUser } from '../users/repository.js';
import { runWithUserLock } from '../users/service.js';
import { blockAccess } from './deviceAccess.js';

type FreezeInput = Schemas['FreezeInput'];

interface Candidate {
  userId: string;
  pinHash: string;
}

/** Hashed when there is no stored hash to verify, so that the refusal takes as long as for a wrong PIN. */
const DUMMY_PIN = '280419';

/** Has no effect on a frozen user: a thief who knows the PIN could otherwise cancel the owner's reset. */
async function freezeUser(
  dependencies: Dependencies,
  connection: Connection,
  lockedUser: User
): Promise<void> {
  if (lockedUser.frozenAt) {
    return;
  }
  const now = dependencies.clock.now();
  const user = await updateUser(connection, lockedUser, { frozenAt: now });
  await blockAccess(dependencies, connection, user, 'frozen');
  await cancelUserRequests(connection, user.id);
  await recordActivity(connection, user.id, { type: 'frozen' }, now);
  await enqueueSms(connection, user, 'frozen', now);
}

export function freezeSessionUser(
  dependencies: Dependencies,
  session: Session
): Promise<void> {
  return runWithSessionUser(dependencies, session, (connection, user) =>
    freezeUser(dependencies, connection, user)
  );
}

function parseFreezeInput(input: FreezeInput, now: Date): FreezeInput {
  const phone = parsePhone(input.phone, 'phone');
  const birthDate = parseBirthDate(input.birthDate, 'birthDate', now);
  const pin = normalizeDigits(input.pin);
  if (!/^\d{6}$/.test(pin)) {
    throw new ApiError('INVALID_PIN', 'pin must be 6 digits', { field: 'pin' });
  }
  return { phone, birthDate, pin };
}

async function listAcceptedPinHashes(
  database: Queryable,
  { id, pinHash }: User,
  now: Date
): Promise<string[]> {
  return pinHash
    ? [pinHash, ...(await listFormerPinHashes(database, id, now))]
    : [];
}

/** Lists the PIN hashes that can freeze a user with this number and birth date. */
async function listCandidates(
  { pool, clock }: Dependencies,
  { phone, birthDate }: FreezeInput
): Promise<Candidate[]> {
  const now = clock.now();
  const candidates = [];
  for (const userId of await listRecentPhoneOwnerIds(pool, phone, now)) {
    const identity = await findLatestCase(pool, userId, 'signUp');
    if (identity?.birthDate === birthDate) {
      const user = await getUser(pool, userId);
      const pinHashes = await listAcceptedPinHashes(pool, user, now);
      candidates.push(...pinHashes.map((pinHash) => ({ userId, pinHash })));
    }
  }
  return candidates;
}

/** Returns false if a reset replaced `pinHash` while it was being verified. */
function freezeCandidate(
  dependencies: Dependencies,
  { userId, pinHash }: Candidate
): Promise<boolean> {
  return runWithUserLock(dependencies, userId, async (connection, user) => {
    const now = dependencies.clock.now();
    const pinHashes = await listAcceptedPinHashes(connection, user, now);
    if (!pinHashes.includes(pinHash)) {
      return false;
    }
    await freezeUser(dependencies, connection, user);
    return true;
  });
}

/**
 * Returns how many users match `input`. It freezes them all, because a thief who has
 * changed the number could sign up again with the former number and the owner's details.
 */
async function freezeMatchingUsers(
  dependencies: Dependencies,
  input: FreezeInput
): Promise<number> {
  const { config } = dependencies;
  const candidates = await listCandidates(dependencies, input);
  if (candidates.length === 0) {
    await hashNewPin(config, DUMMY_PIN);
  }
  let matchCount = 0;
  for (const candidate of candidates) {
    if (
      (await verifyPinHash(config, candidate.pinHash, input.pin)) &&
      (await freezeCandidate(dependencies, candidate))
    ) {
      matchCount++;
    }
  }
  return matchCount;
}

/** Freezes a user without a session. A mismatch counts only toward these rate limits, never toward the PIN lock. */
export async function freezeUserByCredentials(
  dependencies: Dependencies,
  typedInput: FreezeInput,
  clientNetwork: string
): Promise<void> {
  const { config, rateLimiters, clock } = dependencies;
  const input = parseFreezeInput(typedInput, clock.now());
  const phoneHash = computeHmac(config.HMAC_KEY, input.phone);
  // The narrowest limit is counted first, so that one address cannot use up the number's limit.
  const limits = [
    [rateLimiters.freezesPerPhoneAndAddress, `${phoneHash} ${clientNetwork}`],
    [rateLimiters.freezesPerAddress, clientNetwork],
    [rateLimiters.freezesPerPhone, phoneHash],
  ] as const;
  for (const [limiter, key] of limits) {
    await limiter.countUse(key);
  }
  if ((await freezeMatchingUsers(dependencies, input)) === 0) {
    throw new ApiError(
      'FREEZE_DETAILS_MISMATCH',
      'phone, birthDate and pin match no user'
    );
  }
  for (const [limiter, key] of limits) {
    await limiter.undoUse(key);
  }
}
