import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { addMilliseconds } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import type { Transaction } from '../../types/transaction.js';
import type { User } from '../../types/user.js';
import { getAccount, type Account } from '../accounts/repository.js';
import { insertEvent } from '../events/repository.js';
import { enqueueSms } from '../sms/service.js';
import { runWithUserLock } from '../users/service.js';
import { dispatchTransaction } from './dispatch.js';
import { findRefusal } from './eligibility.js';
import { getHandler } from './handler.js';
import { publishResult } from './outcomes.js';
import { findTransaction, listUserHolds } from './repository.js';
import { changeStatus } from './status.js';

type FailureCode = Schemas['FailureCode'];

/** A transaction that was read as held, and its user, whose lock is taken. */
interface LockedHold {
  hold: Transaction;
  user: User;
}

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
  { hold, user }: LockedHold,
  failureCode: FailureCode
): Promise<Transaction | undefined> {
  const failed = await changeStatus(connection, hold, 'holdFailed', {
    failureCode,
  });
  if (!failed) {
    return undefined;
  }
  await publishResult(dependencies, connection, failed, user);
  if (failureCode !== 'CANCELLED') {
    await enqueueSms(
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
  { hold, user }: LockedHold
): Promise<Transaction | undefined> {
  const now = clock.now();
  const approved = await changeStatus(connection, hold, 'holdApproved', {
    reconcileAt: addMilliseconds(now, config.GATEWAY_TIMEOUT_MS),
  });
  if (!approved) {
    return undefined;
  }
  await insertEvent(connection, {
    userId: user.id,
    type: 'holdApproved',
    transactionId: approved.id,
    createdAt: now,
  });
  await enqueueSms(connection, user, 'holdApproved', now);
  return approved;
}

/** Fails a held transaction unsent. Returns undefined if it was not under review. */
export async function failHold(
  dependencies: Dependencies,
  transactionId: string,
  failureCode: 'REVIEW_DECLINED' | 'REVIEW_EXPIRED' | 'CANCELLED'
): Promise<Transaction | undefined> {
  const hold = await getExistingTransaction(dependencies, transactionId);
  return runWithUserLock(dependencies, hold.userId, (connection, user) =>
    storeFailure(dependencies, connection, { hold, user }, failureCode)
  );
}

export async function cancelUserHolds(
  dependencies: Dependencies,
  connection: Connection,
  lockedUser: User
): Promise<void> {
  for (const hold of await listUserHolds(connection, lockedUser.id)) {
    await storeFailure(
      dependencies,
      connection,
      { hold, user: lockedUser },
      'CANCELLED'
    );
  }
}

/** Rechecks the expiry, the user and the account. The credential and the fraud rules were checked at admission. */
function findPayerFailure(
  { hold, user }: LockedHold,
  account: Account,
  now: Date
): FailureCode | undefined {
  return hold.reviewExpiresAt && hold.reviewExpiresAt <= now
    ? 'REVIEW_EXPIRED'
    : findRefusal({ user, account }, hold, now)?.code;
}

/**
 * Submits a held transaction, or fails it if its payer or payee is no longer
 * eligible. Returns its resulting state, or undefined if it was not under review.
 */
export async function approveHold(
  dependencies: Dependencies,
  transactionId: string
): Promise<Transaction | undefined> {
  const { transactionHandlers, clock } = dependencies;
  const hold = await getExistingTransaction(dependencies, transactionId);
  if (!hold.isUnderReview) {
    return undefined;
  }
  const handler = getHandler(transactionHandlers, hold);
  const payeeFailure = await handler.recheckPayee?.(dependencies, hold);

  const { decided, account } = await runWithUserLock(
    dependencies,
    hold.userId,
    async (connection, user) => {
      const account = await getAccount(connection, hold.accountId);
      const lockedHold = { hold, user };
      const failureCode =
        findPayerFailure(lockedHold, account, clock.now()) ?? payeeFailure;
      const decided = failureCode
        ? await storeFailure(dependencies, connection, lockedHold, failureCode)
        : await storeApproval(dependencies, connection, lockedHold);
      return { decided, account };
    }
  );
  return decided?.status === 'pending'
    ? dispatchTransaction(dependencies, decided, account)
    : decided;
}
