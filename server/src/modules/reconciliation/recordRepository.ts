import {
  selectRows,
  selectRowsByIds,
  type Queryable,
} from '../../db/queries.js';
import type {
  Transaction,
  TransactionDetails,
} from '../../types/transaction.js';

/** The columns of a transaction that a statement is compared with. */
export interface TransactionRecord extends Pick<
  Transaction,
  'id' | 'status' | 'amountYen' | 'isUnderReview'
> {
  type: TransactionDetails['type'];
}

export interface CompletedRecord extends TransactionRecord {
  createdAt: Date;
  completedAt: Date;
  /** Null if no statement has listed it. */
  statementDate: string | null;
}

const RECORD_COLUMNS =
  'id, type, status, amount_yen AS amountYen, is_under_review AS isUnderReview';

export function listRecords(
  database: Queryable,
  references: string[]
): Promise<TransactionRecord[]> {
  return selectRowsByIds(
    database,
    `SELECT ${RECORD_COLUMNS} FROM transactions WHERE id IN (?)`,
    references
  );
}

/** Lists up to 1,000 transactions that completed after `after` and before `end`, in that order. */
export function listCompletedRecords(
  database: Queryable,
  after: Pick<CompletedRecord, 'completedAt' | 'id'>,
  end: Date
): Promise<CompletedRecord[]> {
  return selectRows(
    database,
    `SELECT ${RECORD_COLUMNS}, created_at AS createdAt, completed_at AS completedAt,
       statement_date AS statementDate
     FROM transactions FORCE INDEX (completed_at) LEFT JOIN statement_references ON reference = id
     WHERE (completed_at > ? OR (completed_at = ? AND id > ?)) AND completed_at < ?
     ORDER BY completed_at, id LIMIT 1000`,
    [after.completedAt, after.completedAt, after.id, end]
  );
}
