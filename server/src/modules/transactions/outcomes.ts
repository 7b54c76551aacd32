import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import type { Outcome } from '../../types/gateway.js';
import type { Transaction } from '../../types/transaction.js';
import type { User } from '../../types/user.js';
import { insertEvent, type NewEvent } from '../events/repository.js';
import { runWithUserLock } from '../users/service.js';
import { getHandler } from './handler.js';
import { getTransaction } from './repository.js';
import { changeStatus, type ResultFields } from './status.js';

type FinalOutcome = Exclude<Outcome, { status: 'processing' }>;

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

export function getResultFields(
  transaction: Transaction,
  outcome: FinalOutcome,
  now: Date
): ResultFields {
  if (outcome.status === 'refused') {
    return {
      failureCode: outcome.code,
      failureMessage: outcome.message ?? null,
      networkRef: null,
      completedAt: null,
    };
  }
  return {
    failureCode: null,
    failureMessage: null,
    networkRef: outcome.networkRef,
    completedAt: transaction.completedAt ?? now,
    returnedAt: outcome.status === 'returned' ? now : null,
  };
}

/** Tests whether one side says that money moved, and the other that it did not. */
export function isContradicted(
  { status, isUnderReview }: Pick<Transaction, 'status' | 'isUnderReview'>,
  outcome: Outcome
): boolean {
  switch (outcome.status) {
    case 'processing':
      return false;
    case 'refused':
      return status !== 'pending' && status !== 'failed';
    default:
      return status === 'failed' || isUnderReview;
  }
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
  const { clock, logger } = dependencies;
  return runWithUserLock(
    dependencies,
    transaction.userId,
    async (connection, user) => {
      const changed = await changeStatus(
        connection,
        transaction,
        outcome.status,
        getResultFields(transaction, outcome, clock.now())
      );
      if (changed) {
        await publishResult(dependencies, connection, changed, user);
        return changed;
      }

      const stored = await getTransaction(connection, transaction.id);
      if (isContradicted(stored, outcome)) {
        logger.error(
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
