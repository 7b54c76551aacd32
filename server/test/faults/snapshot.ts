import type { Sandbox } from '../../dev/sandbox/context.js';
import type { LedgerEntry } from '../../dev/sandbox/state.js';
import { selectRow, selectRows } from '../../src/db/queries.js';
import type { EventType } from '../../src/modules/events/repository.js';
import type {
  Transaction,
  TransactionDetails,
} from '../../src/types/transaction.js';
import type { Submission, User, Workload } from './types.js';
import { waitUntil } from './waitUntil.js';

/** Covers four consecutive reconciler backoffs: 4, 8, 16 and 32 s. */
const DRAIN_TIMEOUT_MS = 70_000;

export interface TransactionRow extends Pick<
  Transaction,
  | 'id'
  | 'accountId'
  | 'amountYen'
  | 'status'
  | 'isUnderReview'
  | 'failureCode'
  | 'networkRef'
> {
  type: TransactionDetails['type'];
  /** The user's or the merchant's key. */
  idempotencyKey: string | null;
  /** Set for a refund. */
  paymentId: string | null;
  /** Set for a payment. */
  refundedYen: number | null;
  /** The amount of the transaction's sales entry, if it has one. */
  salesYen: number | null;
}

/** The three views of a run that must agree: the clients', the database's and the networks'. */
export interface Snapshot {
  users: User[];
  submissions: Submission[];
  transactions: TransactionRow[];
  events: { type: EventType; transactionId: string }[];
  shares: { transactionId: string; isPaid: boolean }[];
  ledger: LedgerEntry[];
  queuedWebhookCount: number;
}

async function isDrained({ state, dependencies }: Sandbox): Promise<boolean> {
  const pendingRow = await selectRow(
    dependencies.pool,
    "SELECT id FROM transactions WHERE status = 'pending' AND NOT is_under_review LIMIT 1"
  );
  return (
    !pendingRow &&
    state.delayedInstructions.list().length === 0 &&
    state.webhooks.list().length === 0
  );
}

/** Drains the system, and stops the servers so that no job changes a row between the reads. */
export async function takeSnapshot({
  cluster: { sandbox, servers },
  users,
  submissions,
}: Workload): Promise<Snapshot> {
  // After a timeout, the invariants report what is left.
  await waitUntil(() => isDrained(sandbox), DRAIN_TIMEOUT_MS);
  await Promise.all(servers.map((server) => server.stop()));

  const { pool } = sandbox.dependencies;
  return {
    users,
    submissions,
    transactions: await selectRows(
      pool,
      `SELECT id, type, account_id AS accountId, amount_yen AS amountYen, status,
         is_under_review AS isUnderReview, failure_code AS failureCode,
         network_ref AS networkRef, payment_id AS paymentId,
         (SELECT refunded_yen FROM payments WHERE transaction_id = id) AS refundedYen,
         (SELECT amount_yen FROM sales_entries WHERE transaction_id = id) AS salesYen,
         COALESCE(transactions.idempotency_key, submissions.idempotency_key) AS idempotencyKey
       FROM transactions
       LEFT JOIN submissions ON submissions.transaction_id = id
       LEFT JOIN refunds ON refunds.transaction_id = id`
    ),
    events: await selectRows(
      pool,
      'SELECT type, transaction_id AS transactionId FROM events WHERE transaction_id IS NOT NULL ORDER BY id'
    ),
    shares: await selectRows(
      pool,
      'SELECT transaction_id AS transactionId, is_paid AS isPaid FROM payment_request_shares'
    ),
    ledger: sandbox.state.ledger.list(),
    queuedWebhookCount: sandbox.state.webhooks.list().length,
  };
}
