import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import type { Transaction } from '../../types/transaction.js';
import { failHold } from './holdService.js';
import { findTransaction } from './repository.js';

/** Another user's transaction is reported as missing, and so is a refund, which its payment shows. */
export async function getUserTransaction(
  { pool }: Dependencies,
  userId: string,
  transactionId: string
): Promise<Transaction> {
  const transaction = await findTransaction(pool, transactionId);
  if (transaction?.userId !== userId || transaction.details.type === 'refund') {
    throw createNotFoundError('Transaction', transactionId);
  }
  return transaction;
}

export async function cancelUserHold(
  dependencies: Dependencies,
  userId: string,
  transactionId: string
): Promise<Transaction> {
  await getUserTransaction(dependencies, userId, transactionId);
  const cancelled = await failHold(dependencies, transactionId, 'CANCELLED');
  if (!cancelled) {
    throw new ApiError(
      'TRANSACTION_NOT_UNDER_REVIEW',
      `Transaction ${transactionId} is not under review`
    );
  }
  return cancelled;
}
