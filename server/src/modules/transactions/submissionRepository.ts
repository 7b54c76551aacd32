import { batchCalls, batchGuardedWrites } from '../../db/batching.js';
import {
  insertRowsUnlessDuplicate,
  selectRowsByList,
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

export const findSubmission = batchCalls(
  async (database: Queryable, keys: SubmissionKey[]) => {
    const rows = await selectRowsByList<SubmissionRow>(
      database,
      `SELECT caller_id AS callerId, idempotency_key AS idempotencyKey,
         parameters_hash AS parametersHash, transaction_id AS transactionId
       FROM submissions WHERE (caller_id, idempotency_key) IN (?)`,
      [keys.map((key) => [key.callerId, key.idempotencyKey])]
    );
    return keys.map((key) =>
      rows.find(
        (row) =>
          row.callerId === key.callerId &&
          row.idempotencyKey === key.idempotencyKey
      )
    );
  }
);

/** Returns false if the key is taken. It waits for an uncommitted insert of the same key. */
export const insertSubmission = batchGuardedWrites<SubmissionRow>(
  (connection, rows) =>
    insertRowsUnlessDuplicate(
      connection,
      'INSERT INTO submissions (caller_id, idempotency_key, parameters_hash, transaction_id) VALUES ?',
      rows.map((row) => [
        row.callerId,
        row.idempotencyKey,
        row.parametersHash,
        row.transactionId,
      ])
    )
);
