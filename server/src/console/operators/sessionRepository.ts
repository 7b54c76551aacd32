import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Role } from '../../types/role.js';

export interface OperatorSession {
  tokenHash: string;
  operatorId: string;
  username: string;
  role: Role;
  lastUsedAt: Date;
  expiresAt: Date;
}

/** Finds no session of a disabled operator. */
export function findOperatorSession(
  database: Queryable,
  tokenHash: string
): Promise<OperatorSession | undefined> {
  return selectRow(
    database,
    `SELECT token_hash AS tokenHash, operator_id AS operatorId, username, role,
       last_used_at AS lastUsedAt, expires_at AS expiresAt
     FROM operator_sessions JOIN operators ON operators.id = operator_id
     WHERE token_hash = ? AND disabled_at IS NULL`,
    [tokenHash]
  );
}

export async function insertOperatorSession(
  connection: Connection,
  session: Omit<OperatorSession, 'username' | 'role'>
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO operator_sessions (token_hash, operator_id, last_used_at, expires_at)
     VALUES (?, ?, ?, ?)`,
    [
      session.tokenHash,
      session.operatorId,
      session.lastUsedAt,
      session.expiresAt,
    ]
  );
}

export async function updateLastUse(
  database: Queryable,
  tokenHash: string,
  now: Date
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE operator_sessions SET last_used_at = ? WHERE token_hash = ?',
    [now, tokenHash]
  );
}

export async function deleteOperatorSession(
  database: Queryable,
  tokenHash: string
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM operator_sessions WHERE token_hash = ?',
    [tokenHash]
  );
}

export function purgeOperatorSessions(
  database: Queryable,
  expiredBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM operator_sessions WHERE expires_at < ?',
    [expiredBefore]
  );
}
