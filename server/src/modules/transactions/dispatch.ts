import type { Dependencies } from '../../dependencies.js';
import { GatewayError } from '../../gateways/httpClient.js';
import type { Transaction } from '../../types/transaction.js';
import { decryptBankToken } from '../accounts/access.js';
import type { Account } from '../accounts/repository.js';
import { getHandler } from './handler.js';
import { applyOutcome } from './outcomes.js';
import { scheduleReconciliation } from './queueRepository.js';
import { getTransaction } from './repository.js';

/**
 * Submits a committed pending transaction to its network, holding no database
 * connection. If the outcome is unknown, the transaction is left to the reconciler.
 */
export async function dispatchTransaction(
  dependencies: Dependencies,
  transaction: Transaction,
  account: Account
): Promise<Transaction> {
  const { pool, config, clock, logger, gateways, transactionHandlers } =
    dependencies;
  try {
    const outcome = await getHandler(
      transactionHandlers,
      transaction
    ).submitToNetwork(gateways, transaction, () =>
      decryptBankToken(config, account)
    );
    return await applyOutcome(dependencies, transaction, outcome);
  } catch (error) {
    if (!(error instanceof GatewayError)) {
      throw error;
    }
    logger.warn(
      { error, transactionId: transaction.id },
      'Submission outcome is unknown'
    );
    await scheduleReconciliation(pool, transaction.id, clock.now());
    return getTransaction(pool, transaction.id);
  }
}

/** Asks the network for the result of a pending transaction. It never resubmits. */
export async function reconcileTransaction(
  dependencies: Dependencies,
  transactionId: string
): Promise<Transaction> {
  const transaction = await getTransaction(dependencies.pool, transactionId);
  if (transaction.status !== 'pending' || transaction.isUnderReview) {
    return transaction;
  }
  const { network } = getHandler(dependencies.transactionHandlers, transaction);
  const outcome = await dependencies.gateways[network].finalizeReference(
    transaction.id
  );
  return applyOutcome(dependencies, transaction, outcome);
}
