import type { Config } from '../config.js';
import type { Connection, Queryable } from '../db/queries.js';
import type { Gateways } from '../gateways/index.js';
import type { Clock } from '../time.js';
import type { Schemas } from './api.js';
import type { Network, Outcome } from './gateway.js';
import type {
  SubmittedDetails,
  Transaction,
  TransactionDetails,
} from './transaction.js';
import type { User } from './user.js';

/** What one transaction type adds to the shared pipeline. */
export interface TransactionHandler<Details = TransactionDetails> {
  network: Network;
  /** Runs under the user lock. A thrown error refuses the request and rolls the transaction back. */
  insertDetails(
    connection: Connection,
    transaction: Transaction<Details>
  ): Promise<void>;
  /** Runs before a hold is approved. Returns why whoever is being paid can no longer be paid, if there is a reason. */
  recheckPayee?(
    dependencies: {
      pool: Queryable;
      gateways: Gateways;
      config: Config;
      clock: Clock;
    },
    transaction: Transaction<Details>
  ): Promise<Schemas['FailureCode'] | undefined>;
  /** Called at most once for a transaction. A refund's account may have no bank token. */
  submitToNetwork(
    gateways: Gateways,
    transaction: Transaction<Details>,
    getBankToken: () => string
  ): Promise<Outcome>;
  /**
   * Runs under the user lock, before `handleResult`, when a final result has been reversed.
   * It retakes what a failure had freed, and throws an `ApiError` on a conflict.
   */
  applyCorrection?(
    connection: Connection,
    transaction: Transaction<Details>
  ): Promise<void>;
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
