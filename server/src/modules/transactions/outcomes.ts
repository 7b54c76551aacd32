import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import type { Outcome } from '../../types/gateway.js';
import type { Transaction } from '../../types/transaction.js';
import { insertEvent, type NewEvent } from '../events/repository.js';
import type { User } from '../users/repository.js';
import { createGroupCommit } from './groupCommit.js';
import { getHandler } from './handler.js';
import { getTransaction, updateResult } from './repository.js';

type FinalOutcome = Exclude<Outcome, { status: 'processing' }>;

const runInGroupCommit = createGroupCommit();

function getResultEvent({
  id,
  status,
  details,
}: Transaction): Pick<NewEvent, 'type' | 'transactionId'> | undefined {
  if (details.type === 'refund') {
    return status === 'completed'
      ? { type: 'paymentRefunded', transactionId: details.paymentId }
      : undefined;
  }
  switch (status) {
    case 'completed':
      return { type: 'transactionCompleted', transactionId: id };
    case 'returned':
      return { type: 'transferReturned', transactionId: id };
    default:
      return { type: 'transactionFailed', transactionId: id };
  }
}

/** Runs the type's handler and inserts the user's event, for a status that was just stored. */
export async function publishResult(
  { transactionHandlers, clock }: Dependencies,
  connection: Connection,
  transaction: Transaction,
  lockedUser: User
): Promise<void> {
  const now = clock.now();
  await getHandler(transactionHandlers, transaction).handleResult?.(
    connection,
    transaction,
    lockedUser,
    now
  );
  const event = getResultEvent(transaction);
  if (event) {
    await insertEvent(connection, {
      ...event,
      userId: lockedUser.id,
      createdAt: now,
    });
  }
}

function mergeOutcome(
  transaction: Transaction,
  outcome: FinalOutcome,
  now: Date
): Transaction {
  if (outcome.status === 'refused') {
    return {
      ...transaction,
      status: 'failed',
      failureCode: outcome.code,
      failureMessage: outcome.message ?? null,
      reconcileAt: null,
    };
  }
  return {
    ...transaction,
    status: outcome.status === 'returned' ? 'returned' : 'completed',
    networkRef: outcome.networkRef,
    completedAt: transaction.completedAt ?? now,
    reconcileAt: null,
  };
}

/**
 * Applies an outcome from a response, a webhook or the reconciler, and returns
 * the transaction's current state. A repeated or late outcome changes nothing.
 */
export async function applyOutcome(
  dependencies: Dependencies,
  transaction: Transaction,
  outcome: Outcome
): Promise<Transaction> {
  if (outcome.status === 'processing') {
    return transaction;
  }
  return runInGroupCommit(
    dependencies.pool,
    transaction.userId,
    async (connection, user) => {
      const result = mergeOutcome(
        transaction,
        outcome,
        dependencies.clock.now()
      );
      if (await updateResult(connection, result)) {
        await publishResult(dependencies, connection, result, user);
        return result;
      }

      const stored = await getTransaction(connection, transaction.id);
      if ((stored.status === 'failed') !== (result.status === 'failed')) {
        dependencies.logger.error(
          {
            transactionId: stored.id,
            storedStatus: stored.status,
            outcomeStatus: outcome.status,
          },
          'Outcome contradicts the stored result'
        );
      }
      return stored;
    }
  );
}
