import {
  executeStatement,
  insertUnlessDuplicate,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Role } from '../../types/role.js';

export interface Operator {
  id: string;
  username: string;
  role: Role;
  passwordHash: string;
  encryptedTotpSecret: Buffer;
  createdAt: Date;
}

/** Finds no disabled operator. */
export function findOperatorByUsername(
  database: Queryable,
  username: string
): Promise<Operator | undefined> {
  return selectRow(
    database,
    `SELECT id, username, role, password_hash AS passwordHash,
       encrypted_totp_secret AS encryptedTotpSecret, created_at AS createdAt
     FROM operators WHERE sign_in_username = ?`,
    [username]
  );
}

/** Returns false if the username is taken. */
export function insertOperator(
  connection: Connection,
  operator: Operator
): Promise<boolean> {
  return insertUnlessDuplicate(
    connection,
    `INSERT INTO operators (id, username, role, password_hash, encrypted_totp_secret, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      operator.id,
      operator.username,
      operator.role,
      operator.passwordHash,
      operator.encryptedTotpSecret,
      operator.createdAt,
    ]
  );
}

/** Returns false if a code of `totpStep` or a later step has been accepted. */
export async function consumeTotpStep(
  connection: Connection,
  operatorId: string,
  totpStep: number
): Promise<boolean> {
  const rowCount = await executeStatement(
    connection,
    'UPDATE operators SET last_totp_step = ? WHERE id = ? AND last_totp_step < ?',
    [totpStep, operatorId, totpStep]
  );
  return rowCount === 1;
}

export async function updateOperatorRole(
  connection: Connection,
  operatorId: string,
  role: Role
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE operators SET role = ? WHERE id = ?',
    [role, operatorId]
  );
}

export async function markOperatorDisabled(
  connection: Connection,
  operatorId: string,
  now: Date
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE operators SET disabled_at = ? WHERE id = ?',
    [now, operatorId]
  );
}
