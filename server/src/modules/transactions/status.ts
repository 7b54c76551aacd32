import type { Connection } from '../../db/queries.js';
import type { Transaction } from '../../types/transaction.js';
import { updateStatus } from './repository.js';

type Status = Transaction['status'];

/** A held transaction is stored as `pending` and under review. It has not been submitted. */
type State = Status | 'held';

/** Every allowed change of status, by its cause. */
const TRANSITIONS = {
  holdApproved: { from: ['held'], to: 'pending' },
  holdFailed: { from: ['held'], to: 'failed' },
  accepted: { from: ['pending'], to: 'completed' },
  refused: { from: ['pending'], to: 'failed' },
  returned: { from: ['pending', 'completed'], to: 'returned' },
  refunded: { from: ['completed'], to: 'refunded' },
  // An administrator has adopted a network's outcome that contradicts the stored one.
  acceptanceAdopted: { from: ['failed'], to: 'completed' },
  returnAdopted: { from: ['failed'], to: 'returned' },
  refusalAdopted: { from: ['completed'], to: 'failed' },
  refundReversed: { from: ['refunded'], to: 'completed' },
} satisfies Record<string, { from: State[]; to: Status }>;

export type ResultFields = Partial<
  Pick<
    Transaction,
    | 'failureCode'
    | 'failureMessage'
    | 'networkRef'
    | 'reconcileAt'
    | 'completedAt'
    | 'returnedAt'
  >
>;

/**
 * The only function that changes a status. `connection` must hold the user lock. Returns the
 * changed transaction, or undefined if its stored state does not allow the transition.
 */
export async function changeStatus(
  connection: Connection,
  transaction: Transaction,
  cause: keyof typeof TRANSITIONS,
  fields: ResultFields = {}
): Promise<Transaction | undefined> {
  const { from, to } = TRANSITIONS[cause];
  const changed: Transaction = {
    ...transaction,
    status: to,
    isUnderReview: false,
    reviewExpiresAt: null,
    reconcileAt: null,
    ...fields,
  };
  return (await updateStatus(connection, changed, from)) ? changed : undefined;
}
