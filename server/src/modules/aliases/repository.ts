import {
  executeStatement,
  insertUnlessDuplicate,
  selectRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export interface Alias {
  id: string;
  userId: string;
  accountId: string;
  kind: Schemas['AliasKind'];
  value: string;
  version: number;
  isRegistered: boolean;
  isRemoving: boolean;
}

export type NewAlias = Omit<Alias, 'version' | 'isRegistered' | 'isRemoving'>;

const SELECT_ALIAS = `
  SELECT id, user_id AS userId, account_id AS accountId, kind, value, version,
    is_registered AS isRegistered, is_removing AS isRemoving
  FROM receive_aliases`;

export function findAlias(
  database: Queryable,
  aliasId: string
): Promise<Alias | undefined> {
  return selectRow(
    database,
    `${SELECT_ALIAS} WHERE id = ? AND NOT is_removing`,
    [aliasId]
  );
}

export function listAliases(
  database: Queryable,
  userId: string
): Promise<Alias[]> {
  return selectRows(
    database,
    `${SELECT_ALIAS} WHERE user_id = ? AND NOT is_removing ORDER BY kind, id`,
    [userId]
  );
}

/** Unlike `listAliases`, it includes the deleted aliases that the transfer network may still deliver to. */
export function listReachableAliases(
  database: Queryable,
  userId: string
): Promise<Alias[]> {
  return selectRows(
    database,
    `${SELECT_ALIAS} WHERE user_id = ? ORDER BY kind, id`,
    [userId]
  );
}

/** Returns false if an alias with this value exists. */
export function insertAlias(
  connection: Connection,
  alias: NewAlias
): Promise<boolean> {
  return insertUnlessDuplicate(
    connection,
    'INSERT INTO receive_aliases (id, user_id, account_id, kind, value) VALUES (?, ?, ?, ?, ?)',
    [alias.id, alias.userId, alias.accountId, alias.kind, alias.value]
  );
}

/** Starts a new version, which the transfer network has yet to confirm. */
export async function updateAliasAccount(
  connection: Connection,
  aliasId: string,
  accountId: string
): Promise<void> {
  await executeStatement(
    connection,
    `UPDATE receive_aliases SET account_id = ?, version = version + 1, is_registered = FALSE
     WHERE id = ?`,
    [accountId, aliasId]
  );
}

export async function markAliasRegistered(
  database: Queryable,
  { id, version }: Alias
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE receive_aliases SET is_registered = TRUE WHERE id = ? AND version = ?',
    [id, version]
  );
}

export async function markAliasRemoving(
  connection: Connection,
  aliasId: string
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE receive_aliases SET is_removing = TRUE WHERE id = ?',
    [aliasId]
  );
}

export async function deleteAlias(
  database: Queryable,
  aliasId: string
): Promise<void> {
  await executeStatement(database, 'DELETE FROM receive_aliases WHERE id = ?', [
    aliasId,
  ]);
}
