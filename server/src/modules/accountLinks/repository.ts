import {
  executeStatement,
  selectRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export type AccountLink = Schemas['AccountLink'] & {
  userId: string;
  expiresAt: Date;
};

const SELECT_LINK = `
  SELECT id, user_id AS userId, account_id AS accountId, status,
    authorization_url AS authorizationUrl, expires_at AS expiresAt
  FROM account_links`;

export function findLink(
  database: Queryable,
  linkId: string
): Promise<AccountLink | undefined> {
  return selectRow(database, `${SELECT_LINK} WHERE id = ?`, [linkId]);
}

/** Lists the links whose authorization may be valid at the bank. */
export function listOpenLinks(
  database: Queryable,
  accountId: string
): Promise<AccountLink[]> {
  return selectRows(
    database,
    `${SELECT_LINK} WHERE account_id = ? AND status IN ('pending', 'linked')`,
    [accountId]
  );
}

export function lockUncheckedLinks(
  connection: Connection,
  checkedBefore: Date
): Promise<AccountLink[]> {
  return selectRows(
    connection,
    `${SELECT_LINK} WHERE status = 'pending' AND (checked_at IS NULL OR checked_at <= ?)
     ORDER BY checked_at LIMIT 100 FOR UPDATE SKIP LOCKED`,
    [checkedBefore]
  );
}

export async function markLinkChecked(
  connection: Connection,
  linkId: string,
  now: Date
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE account_links SET checked_at = ? WHERE id = ?',
    [now, linkId]
  );
}

export async function deleteUserLinks(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    'DELETE FROM account_links WHERE user_id = ?',
    [userId]
  );
}

export async function insertLink(
  connection: Connection,
  link: AccountLink
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO account_links (id, user_id, account_id, status, authorization_url, expires_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      link.id,
      link.userId,
      link.accountId,
      link.status,
      link.authorizationUrl,
      link.expiresAt,
    ]
  );
}

export async function updateLinkStatus(
  connection: Connection,
  linkId: string,
  status: AccountLink['status']
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE account_links SET status = ? WHERE id = ?',
    [status, linkId]
  );
}
