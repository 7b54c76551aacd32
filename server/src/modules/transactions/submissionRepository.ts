import {
  insertUnlessDuplicate,
  selectRow,
  type Queryable,
} from '../../db/queries.js';

export interface SubmissionKey {
  /** A user id or a merchant id. */
  callerId: string;
  idempotencyKey: string;
}

/** Both fields are null if the key was finalized before its request arrived. */
interface SubmissionRow {
  parametersHash: string | null;
  transactionId: string | null;
}

export function findSubmission(
  database: Queryable,
  key: SubmissionKey
): Promise<SubmissionRow | undefined> {
  return selectRow(
    database,
    `SELECT parameters_hash AS parametersHash, transaction_id AS transactionId
     FROM submissions WHERE caller_id = ? AND idempotency_key = ?`,
    [key.callerId, key.idempotencyKey]
  );
}

/** Returns false if the key is taken. It waits for an uncommitted insert of the same key. */
export function insertSubmission(
  database: Queryable,
  key: SubmissionKey,
  row: SubmissionRow
): Promise<boolean> {
  return insertUnlessDuplicate(
    database,
    `INSERT INTO submissions (caller_id, idempotency_key, parameters_hash, transaction_id)
     VALUES (?, ?, ?, ?)`,
    [key.callerId, key.idempotencyKey, row.parametersHash, row.transactionId]
  );
}
