import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { GatewayError } from '../../gateways/httpClient.js';
import { reconcileTransaction } from '../../modules/transactions/dispatch.js';
import { listTransactionsByIds } from '../../modules/transactions/repository.js';
import { addMilliseconds, MINUTE_MS } from '../../time.js';
import type { Transaction } from '../../types/transaction.js';
import {
  listUserSummariesByIds,
  type UserSummary,
} from '../users/repository.js';
import {
  listFiredRules,
  listHeldTransactionIds,
  listPendingTransactionIds,
} from './repository.js';

/** A transaction that has been pending for this long is listed for the operators. */
export const OVERDUE_AGE_MS = MINUTE_MS;

interface AnnotatedTransaction extends Transaction {
  user: UserSummary | undefined;
  firedRules: string[];
}

export function getOverdueCutoff(now: Date): Date {
  return addMilliseconds(now, -OVERDUE_AGE_MS);
}

/** Keeps the order of `transactionIds`. */
async function loadAnnotatedTransactions(
  database: Queryable,
  transactionIds: string[]
): Promise<AnnotatedTransaction[]> {
  const transactions = await listTransactionsByIds(database, transactionIds);
  const firedRules = await listFiredRules(database, transactionIds);
  const users = await listUserSummariesByIds(
    database,
    transactions.map(({ userId }) => userId)
  );
  return transactions
    .toSorted(
      (left, right) =>
        transactionIds.indexOf(left.id) - transactionIds.indexOf(right.id)
    )
    .map((transaction) => ({
      ...transaction,
      user: users.find(({ id }) => id === transaction.userId),
      firedRules: firedRules
        .filter(({ transactionId }) => transactionId === transaction.id)
        .map(({ rule }) => rule),
    }));
}

export async function listHeldTransactions({
  pool,
}: Dependencies): Promise<AnnotatedTransaction[]> {
  const transactions = await loadAnnotatedTransactions(
    pool,
    await listHeldTransactionIds(pool)
  );
  // A hold may have ended between the two queries.
  return transactions.filter(({ isUnderReview }) => isUnderReview);
}

export async function listOverdueTransactions({
  pool,
  clock,
}: Dependencies): Promise<AnnotatedTransaction[]> {
  return loadAnnotatedTransactions(
    pool,
    await listPendingTransactionIds(pool, getOverdueCutoff(clock.now()))
  );
}

export async function getAnnotatedTransaction(
  { pool }: Dependencies,
  transactionId: string
): Promise<AnnotatedTransaction> {
  const [transaction] = await loadAnnotatedTransactions(pool, [transactionId]);
  if (!transaction) {
    throw createNotFoundError('Transaction', transactionId);
  }
  return transaction;
}

/** Returns false if the network is still processing the transaction, or does not respond. */
export async function inquireTransaction(
  dependencies: Dependencies,
  transactionId: string
): Promise<boolean> {
  try {
    const { status } = await reconcileTransaction(dependencies, transactionId);
    return status !== 'pending';
  } catch (error) {
    if (!(error instanceof GatewayError)) {
      throw error;
    }
    dependencies.logger.warn({ error, transactionId }, 'Inquiry failed');
    return false;
  }
}
