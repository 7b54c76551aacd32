import type { Connection, Queryable } from '../../db/queries.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { Transaction } from '../../types/transaction.js';
import { getTransaction } from './repository.js';
import {
  findSubmission,
  insertSubmission,
  type SubmissionKey,
} from './submissionRepository.js';

export interface IdempotentRequest extends SubmissionKey {
  parametersHash: string;
}

function createFinalizedError({ idempotencyKey }: SubmissionKey): ApiError {
  return new ApiError(
    'SUBMISSION_FINALIZED',
    `Idempotency key ${idempotencyKey} was finalized as not received`
  );
}

function createKeyReusedError({ idempotencyKey }: SubmissionKey): ApiError {
  return new ApiError(
    'IDEMPOTENCY_KEY_REUSED',
    `Idempotency key ${idempotencyKey} was used with other parameters`
  );
}

/** Returns the transaction that an earlier request with this key created. */
export async function findReplay(
  database: Queryable,
  request: IdempotentRequest
): Promise<Transaction | undefined> {
  const submission = await findSubmission(database, request);
  if (!submission) {
    return undefined;
  }
  if (!submission.transactionId) {
    throw createFinalizedError(request);
  }
  if (submission.parametersHash !== request.parametersHash) {
    throw createKeyReusedError(request);
  }
  return getTransaction(database, submission.transactionId);
}

/**
 * Stores a key that `findReplay` did not find under the user lock. Two calls take a
 * key without that lock: a finalization, and a merchant's request for another payer.
 */
export async function claimKey(
  connection: Connection,
  request: IdempotentRequest,
  transactionId: string
): Promise<void> {
  if (!(await insertSubmission(connection, { ...request, transactionId }))) {
    const submission = await findSubmission(connection, request);
    throw submission?.transactionId
      ? createKeyReusedError(request)
      : createFinalizedError(request);
  }
}

/** Returns the key's transaction. If it has none, the key is refused from now on. */
export async function finalizeSubmission(
  { pool }: Dependencies,
  key: SubmissionKey
): Promise<Transaction> {
  const transaction = await runInTransaction(pool, async (connection) => {
    // The pipeline inserts into the same unique index, so exactly one of the two wins.
    await insertSubmission(connection, {
      ...key,
      parametersHash: null,
      transactionId: null,
    });
    // Another connection could reach a demoted primary, which may lack the row.
    const submission = await findSubmission(connection, key);
    return submission?.transactionId
      ? getTransaction(connection, submission.transactionId)
      : undefined;
  });
  if (!transaction) {
    throw new ApiError(
      'SUBMISSION_NOT_RECEIVED',
      `No transaction has the idempotency key ${key.idempotencyKey}`
    );
  }
  return transaction;
}
