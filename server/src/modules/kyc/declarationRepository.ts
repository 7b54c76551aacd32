import {
  executeStatement,
  hasRows,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export interface Declaration extends Pick<
  Schemas['Declaration'],
  'occupation' | 'purpose' | 'nationality' | 'isForeignPep'
> {
  /** Null for a Japanese national or a permanent resident. */
  residenceExpiryDate: string | null;
  termsVersion: string;
  declaredAt: Date;
}

export function findDeclaration(
  database: Queryable,
  userId: string
): Promise<Declaration | undefined> {
  return selectRow(
    database,
    `SELECT occupation, purpose, nationality, residence_expiry_date AS residenceExpiryDate,
       is_foreign_pep AS isForeignPep, terms_version AS termsVersion, declared_at AS declaredAt
     FROM declarations WHERE user_id = ? ORDER BY id DESC LIMIT 1`,
    [userId]
  );
}

/** Earlier declarations count, so that a second answer cannot avoid the review. */
export function hasDeclaredForeignPep(
  database: Queryable,
  userId: string
): Promise<boolean> {
  return hasRows(
    database,
    'SELECT id FROM declarations WHERE user_id = ? AND is_foreign_pep LIMIT 1',
    [userId]
  );
}

export async function insertDeclaration(
  connection: Connection,
  userId: string,
  declaration: Declaration
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO declarations (user_id, occupation, purpose, nationality, residence_expiry_date,
       is_foreign_pep, terms_version, declared_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      userId,
      declaration.occupation,
      declaration.purpose,
      declaration.nationality,
      declaration.residenceExpiryDate,
      declaration.isForeignPep,
      declaration.termsVersion,
      declaration.declaredAt,
    ]
  );
}

export async function deleteDeclarations(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    'DELETE FROM declarations WHERE user_id = ?',
    [userId]
  );
}
