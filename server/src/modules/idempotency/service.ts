import { setTimeout as sleep } from 'node:timers/promises';
import { computeHash, decryptData, encryptData } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { createUnavailableError } from '../../errors.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import { findSessionByTokenHash } from '../auth/sessionRepository.js';
import { CODE_LIFETIME_MS } from '../verification/service.js';
import {
  deleteRequest,
  deleteSupersededRequest,
  findEncryptedResponse,
  insertRequest,
  updateResponse,
  type RequestIdentity,
} from './repository.js';

/** A request that has no response by then has died with its process. */
const MAX_RUN_DURATION_MS = MINUTE_MS;
const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 40;

export interface StoredResponse {
  status: number;
  /** Any response body. These are the fields that limit its replay. */
  body?: Partial<Schemas['SignInProgress'] & Schemas['VerificationChallenge']>;
}

/** A response about a verification code is replayed no longer than a code is valid. */
function getLifetimeMs({ body }: StoredResponse): number {
  return body?.expiresInSeconds || body?.nextStep ? CODE_LIFETIME_MS : DAY_MS;
}

/** The SMS code alone must never yield a token that has since passed its PIN step. */
async function hasVerifiedToken(
  { pool }: Dependencies,
  { body }: StoredResponse
): Promise<boolean> {
  const session = body?.token
    ? await findSessionByTokenHash(pool, computeHash(body.token))
    : undefined;
  return session !== undefined && session.activeSessionId === session.id;
}

/**
 * Returns the response to replay, or undefined if the caller must run the request and then call
 * `finishRequest`. It waits while an identical request runs.
 */
export async function startRequest(
  dependencies: Dependencies,
  identity: RequestIdentity
): Promise<StoredResponse | undefined> {
  const { pool, clock, config } = dependencies;
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const now = clock.now();
    // A different body ends the replay, which would otherwise confirm uncounted guesses at a PIN or code.
    await deleteSupersededRequest(pool, identity, now);
    if (
      await insertRequest(
        pool,
        identity,
        addMilliseconds(now, MAX_RUN_DURATION_MS)
      )
    ) {
      return undefined;
    }
    const encryptedResponse = await findEncryptedResponse(pool, identity);
    if (encryptedResponse) {
      const response = JSON.parse(
        decryptData(config, encryptedResponse).toString()
      ) as StoredResponse;
      return (await hasVerifiedToken(dependencies, response))
        ? undefined
        : response;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw createUnavailableError(
    'The first request with this Idempotency-Key is still running'
  );
}

/** Stores a success. A failure frees the key, so that its repeat runs, and is counted, again. */
export function finishRequest(
  { pool, clock, config }: Dependencies,
  identity: RequestIdentity,
  response: StoredResponse
): Promise<void> {
  if (response.status >= 400) {
    return deleteRequest(pool, identity);
  }
  return updateResponse(
    pool,
    identity,
    encryptData(config, JSON.stringify(response)),
    addMilliseconds(clock.now(), getLifetimeMs(response))
  );
}
