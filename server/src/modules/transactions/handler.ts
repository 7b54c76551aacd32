import type { Connection } from '../../db/queries.js';
import type { Gateways } from '../../gateways/index.js';
import type { Network, Outcome } from '../../types/gateway.js';
import type {
  SubmittedDetails,
  Transaction,
  TransactionDetails,
} from '../../types/transaction.js';
import type { User } from '../users/repository.js';

/** What one transaction type adds to the shared pipeline. */
export interface TransactionHandler<Details = TransactionDetails> {
  network: Network;
  /** Runs under the user lock. A thrown error refuses the request and rolls the transaction back. */
  insertDetails(
    connection: Connection,
    transaction: Transaction<Details>
  ): Promise<void>;
  /** Called at most once for a transaction. A refund's account may have no bank token. */
  submitToNetwork(
    gateways: Gateways,
    transaction: Transaction<Details>,
    getBankToken: () => string
  ): Promise<Outcome>;
  /** Runs under the user lock, once for each change of status, and commits with it. */
  handleResult?(
    connection: Connection,
    transaction: Transaction<Details>,
    user: User,
    now: Date
  ): Promise<void>;
}

export type TransactionHandlers = {
  [Details in SubmittedDetails as Details['type']]: TransactionHandler<Details>;
};

export function getHandler(
  handlers: TransactionHandlers,
  { id, details }: Transaction
): TransactionHandler {
  if (details.type === 'incomingTransfer') {
    throw new Error(
      `Transaction ${id} is an incoming transfer, which is never submitted`
    );
  }
  return handlers[details.type];
}
