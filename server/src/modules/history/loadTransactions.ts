import type { Queryable } from '../../db/queries.js';
import type { Transaction } from '../../types/transaction.js';
import { listTransactionsByIds } from '../transactions/repository.js';

/** Reads the transactions with one query, and returns a lookup by id. */
export async function loadTransactions(
  database: Queryable,
  transactionIds: string[]
): Promise<(transactionId: string) => Transaction> {
  const transactions = await listTransactionsByIds(database, transactionIds);
  const transactionsById = new Map(
    transactions.map((transaction) => [transaction.id, transaction])
  );
  return (transactionId) => {
    const transaction = transactionsById.get(transactionId);
    if (!transaction) {
      throw new Error(`Transaction ${transactionId} was not loaded`);
    }
    return transaction;
  };
}
