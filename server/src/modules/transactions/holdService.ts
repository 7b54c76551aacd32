import type { Connection } from '../../db/queries.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { addMilliseconds } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import type { Transaction } from '../../types/transaction.js';
import { getAccount } from '../accounts/repository.js';
import { insertEvent } from '../events/repository.js';
import { enqueueNotice } from '../notices/service.js';
import { lockUser, type User } from '../users/repository.js';
import { dispatchTransaction } from './dispatch.js';
import { findRefusal } from './eligibility.js';
import { publishResult } from './outcomes.js';
import { findTransaction, updateReviewDecision } from './repository.js';

type FailureCode = Schemas['FailureCode'];

const REVIEW_ENDED = { isUnderReview: false, reviewExpiresAt: null };

async function getExistingTransaction(
  { pool }: Dependencies,
  transactionId: string
): Promise<Transaction> {
  const transaction = await findTransaction(pool, transactionId);
  if (!transaction) {
    throw createNotFoundError('Transaction', transactionId);
  }
  return transaction;
}

async function storeFailure(
  dependencies: Dependencies,
  connection: Connection,
  {
    transaction,
    user,
    failureCode,
  }: { transaction: Transaction; user: User; failureCode: FailureCode }
): Promise<Transaction | undefined> {
  const failed: Transaction = {
    ...transaction,
    ...REVIEW_ENDED,
    status: 'failed',
    failureCode,
  };
  if (!(await updateReviewDecision(connection, failed))) {
    return undefined;
  }
  await publishResult(dependencies, connection, failed, user);
  if (failureCode !== 'CANCELLED') {
    await enqueueNotice(
      connection,
      user,
      'holdDeclined',
      dependencies.clock.now()
    );
  }
  return failed;
}

async function storeApproval(
  { config, clock }: Dependencies,
  connection: Connection,
  { transaction, user }: { transaction: Transaction; user: User }
): Promise<Transaction | undefined> {
  const now = clock.now();
  const approved = {
    ...transaction,
    ...REVIEW_ENDED,
    reconcileAt: addMilliseconds(now, config.GATEWAY_TIMEOUT_MS),
  };
  if (!(await updateReviewDecision(connection, approved))) {
    return undefined;
  }
  await insertEvent(connection, {
    userId: user.id,
    type: 'holdApproved',
    transactionId: approved.id,
    createdAt: now,
  });
  await enqueueNotice(connection, user, 'holdApproved', now);
  return approved;
}

/** Fails a held transaction unsent. Returns undefined if it was not under review. */
export async function failHold(
  dependencies: Dependencies,
  transactionId: string,
  failureCode: 'REVIEW_DECLINED' | 'REVIEW_EXPIRED' | 'CANCELLED'
): Promise<Transaction | undefined> {
  const transaction = await getExistingTransaction(dependencies, transactionId);
  return runInTransaction(dependencies.pool, async (connection) => {
    const user = await lockUser(connection, transaction.userId);
    return storeFailure(dependencies, connection, {
      transaction,
      user,
      failureCode,
    });
  });
}

/**
 * Repeats the user and account checks and submits a held transaction. Returns
 * its resulting state, or undefined if it was not under review.
 */
export async function approveHold(
  dependencies: Dependencies,
  transactionId: string
): Promise<Transaction | undefined> {
  const transaction = await getExistingTransaction(dependencies, transactionId);
  const decision = await runInTransaction(
    dependencies.pool,
    async (connection) => {
      const user = await lockUser(connection, transaction.userId);
      const account = await getAccount(connection, transaction.accountId);
      const now = dependencies.clock.now();
      const isExpired =
        transaction.reviewExpiresAt !== null &&
        transaction.reviewExpiresAt <= now;
      const failureCode = isExpired
        ? 'REVIEW_EXPIRED'
        : findRefusal({ user, account }, transaction, now)?.code;
      return {
        account,
        transaction: failureCode
          ? await storeFailure(dependencies, connection, {
              transaction,
              user,
              failureCode,
            })
          : await storeApproval(dependencies, connection, {
              transaction,
              user,
            }),
      };
    }
  );
  return decision.transaction?.status === 'pending'
    ? dispatchTransaction(dependencies, decision.transaction, decision.account)
    : decision.transaction;
}
