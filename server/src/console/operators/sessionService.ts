import { computeHash, decryptData, generateSecret } from '../../crypto.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { getClientNetwork } from '../../http/clientNetwork.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../time.js';
import { recordAccessChange } from '../audit/service.js';
import { findTotpStep, verifyPassword } from './credentials.js';
import { consumeTotpStep, findOperatorByUsername } from './repository.js';
import {
  findOperatorSession,
  insertOperatorSession,
  updateLastUse,
  type OperatorSession,
} from './sessionRepository.js';

export const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
export const SESSION_LIFETIME_MS = 12 * HOUR_MS;

interface SignInInput {
  username: string;
  password: string;
  code: string;
}

interface VerifiedSignIn {
  operatorId: string;
  totpStep: number;
}

async function verifyCredentials(
  { pool, config }: Dependencies,
  { username, password, code }: SignInInput
): Promise<VerifiedSignIn | undefined> {
  const operator = await findOperatorByUsername(pool, username);
  const isPasswordCorrect = await verifyPassword(
    operator?.passwordHash,
    password
  );
  if (!operator || !isPasswordCorrect) {
    return undefined;
  }
  const totpSecret = decryptData(
    config,
    operator.encryptedTotpSecret
  ).toString();
  const totpStep = findTotpStep(totpSecret, code);
  return totpStep ? { operatorId: operator.id, totpStep } : undefined;
}

/** Returns undefined if the code has been used. */
function createSession(
  { pool, clock }: Dependencies,
  { operatorId, totpStep }: VerifiedSignIn,
  ipAddress: string
): Promise<string | undefined> {
  return runInTransaction(pool, async (connection) => {
    if (!(await consumeTotpStep(connection, operatorId, totpStep))) {
      return undefined;
    }
    const now = clock.now();
    const token = generateSecret();
    await insertOperatorSession(connection, {
      tokenHash: computeHash(token),
      operatorId,
      lastUsedAt: now,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
    });
    await recordAccessChange(
      connection,
      { operatorId, ipAddress },
      'signIn',
      now
    );
    return token;
  });
}

/** An unknown username is not stored, because it may be a password that was typed in the wrong field. */
async function recordFailedSignIn(
  { pool, clock }: Dependencies,
  username: string,
  ipAddress: string
): Promise<void> {
  const operator = await findOperatorByUsername(pool, username);
  const actor = { operatorId: operator?.id ?? null, ipAddress };
  await recordAccessChange(pool, actor, 'signIn', clock.now(), {
    outcome: 'refused',
  });
}

/** Returns a session token, or undefined if any credential is wrong. Only failures count towards the rate limits. */
export async function signInOperator(
  dependencies: Dependencies,
  input: SignInInput,
  ipAddress: string
): Promise<string | undefined> {
  const { operatorSignInsPerAddress, operatorSignInsPerUsername } =
    dependencies.rateLimiters;
  const clientNetwork = getClientNetwork({ ip: ipAddress });
  const usernameHash = computeHash(input.username);
  await operatorSignInsPerAddress.countUse(clientNetwork);
  await operatorSignInsPerUsername.countUse(usernameHash);

  const signIn = await verifyCredentials(dependencies, input);
  const token =
    signIn && (await createSession(dependencies, signIn, ipAddress));
  if (token) {
    await operatorSignInsPerAddress.undoUse(clientNetwork);
    await operatorSignInsPerUsername.resetCount(usernameHash);
  } else {
    await recordFailedSignIn(dependencies, input.username, ipAddress);
  }
  return token;
}

/** Returns the session of `token` and restarts its idle timeout, unless it has ended. */
export async function resumeSession(
  { pool, clock }: Dependencies,
  token: string,
  { isOperatorActive }: { isOperatorActive: boolean }
): Promise<OperatorSession | undefined> {
  const now = clock.now();
  const session = await findOperatorSession(pool, computeHash(token));
  if (
    !session ||
    session.expiresAt <= now ||
    addMilliseconds(session.lastUsedAt, IDLE_TIMEOUT_MS) <= now
  ) {
    return undefined;
  }
  if (isOperatorActive) {
    await updateLastUse(pool, session.tokenHash, now);
  }
  return session;
}
