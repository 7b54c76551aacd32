import { selectRows, type Queryable } from '../../db/queries.js';
import type { TransactionDetails } from '../../types/transaction.js';

export type MovementType = TransactionDetails['type'] | 'return';

/** The position of a movement. A transfer and its return share an id, and can share a time. */
interface MovementKey {
  movedAt: Date;
  id: string;
  sequence: number;
}

/** One debit or credit of an account. */
export interface Movement extends MovementKey {
  type: MovementType;
  amountYen: number;
  /** The transaction that History lists it under. For a refund, that is its payment. */
  transactionId: string;
}

export interface MovementQuery {
  userId: string;
  accountId: string | undefined;
  after: MovementKey;
  end: Date;
  rowCount: number;
}

function getBatchClauses(timeColumn: string, sequence: number): string {
  return `WHERE user_id = ? AND account_id = COALESCE(?, account_id)
    AND ${timeColumn} >= ? AND ${timeColumn} < ? AND (${timeColumn}, id, ${sequence}) > (?, ?, ?)
    ORDER BY ${timeColumn}, id LIMIT ?`;
}

/** Lists the movements that follow `after`, oldest first. */
export function listMovements(
  database: Queryable,
  { userId, accountId, after, end, rowCount }: MovementQuery
): Promise<Movement[]> {
  const limit = String(rowCount);
  const batchValues = [
    userId,
    accountId ?? null,
    after.movedAt,
    end,
    after.movedAt,
    after.id,
    after.sequence,
    limit,
  ];
  return selectRows(
    database,
    `(SELECT completed_at AS movedAt, id, 0 AS sequence, type, amount_yen AS amountYen,
        IF(type = 'refund', (SELECT payment_id FROM refunds WHERE transaction_id = id), id) AS transactionId
      FROM transactions FORCE INDEX (user_completions) ${getBatchClauses('completed_at', 0)})
     UNION ALL
     (SELECT returned_at, id, 1, 'return', amount_yen, id
      FROM transactions FORCE INDEX (user_returns) ${getBatchClauses('returned_at', 1)})
     ORDER BY movedAt, id, sequence LIMIT ?`,
    [...batchValues, ...batchValues, limit]
  );
}
