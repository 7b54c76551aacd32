import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  insertUnlessDuplicate,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';

interface VerificationCode {
  subjectHash: string;
  codeHash: string;
  failureCount: number;
  sentAt: Date;
}

const SELECT_CODE = `
  SELECT subject_hash AS subjectHash, code_hash AS codeHash,
    failure_count AS failureCount, sent_at AS sentAt
  FROM verification_codes WHERE subject_hash = ?`;

export function findCode(
  database: Queryable,
  subjectHash: string
): Promise<VerificationCode | undefined> {
  return selectRow(database, SELECT_CODE, [subjectHash]);
}

export function lockCode(
  connection: Connection,
  subjectHash: string
): Promise<VerificationCode | undefined> {
  return selectRow(connection, `${SELECT_CODE} FOR UPDATE`, [subjectHash]);
}

/** Returns false if the subject has a code. */
export function insertCode(
  database: Queryable,
  { subjectHash, codeHash, sentAt }: Omit<VerificationCode, 'failureCount'>
): Promise<boolean> {
  return insertUnlessDuplicate(
    database,
    'INSERT INTO verification_codes (subject_hash, code_hash, sent_at) VALUES (?, ?, ?)',
    [subjectHash, codeHash, sentAt]
  );
}

export async function countCodeFailure(
  connection: Connection,
  subjectHash: string
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE verification_codes SET failure_count = failure_count + 1 WHERE subject_hash = ?',
    [subjectHash]
  );
}

/** Returns false if the code has been tried, used or replaced. */
export async function deleteUntriedCode(
  database: Queryable,
  { subjectHash, sentAt }: Pick<VerificationCode, 'subjectHash' | 'sentAt'>
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM verification_codes WHERE subject_hash = ? AND sent_at = ? AND failure_count = 0',
    [subjectHash, sentAt]
  );
  return rowCount === 1;
}

export async function deleteCode(
  database: Queryable,
  { subjectHash, sentAt }: Pick<VerificationCode, 'subjectHash' | 'sentAt'>
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM verification_codes WHERE subject_hash = ? AND sent_at = ?',
    [subjectHash, sentAt]
  );
}

export function purgeVerificationCodes(
  database: Queryable,
  sentBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM verification_codes WHERE sent_at < ?',
    [sentBefore]
  );
}
