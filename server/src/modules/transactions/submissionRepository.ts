import {
  insertUnlessDuplicate,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';

export interface SubmissionKey {
  /** A user id or a merchant id. */
  callerId: string;
  idempotencyKey: string;
}

/** Both fields are null if the key was finalized before its request arrived. */
interface SubmissionRow extends SubmissionKey {
  parametersHash: string | null;
  transactionId: string | null;
}

export function findSubmission(
  database: Queryable,
  { callerId, idempotencyKey }: SubmissionKey
): Promise<SubmissionRow | undefined> {
  return selectRow(
    database,
    `SELECT caller_id AS callerId, idempotency_key AS idempotencyKey,
       parameters_hash AS parametersHash, transaction_id AS transactionId
     FROM submissions WHERE caller_id = ? AND idempotency_key = ?`,
    [callerId, idempotencyKey]
  );
}

/** Returns false if the key is taken. It waits for an uncommitted insert of the same key. */
export function insertSubmission(
  connection: Connection,
  row: SubmissionRow
): Promise<boolean> {
  return insertUnlessDuplicate(
    connection,
    'INSERT INTO submissions (caller_id, idempotency_key, parameters_hash, transaction_id) VALUES (?, ?, ?, ?)',
    [row.callerId, row.idempotencyKey, row.parametersHash, row.transactionId]
  );
}
