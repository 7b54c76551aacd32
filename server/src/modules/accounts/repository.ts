import {
  executeStatement,
  selectRequiredRow,
  selectRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export interface Account extends Omit<Schemas['LinkedAccount'], 'linkedAt'> {
  userId: string;
  fingerprint: string;
  encryptedAccountNumber: Buffer;
  encryptedBankToken: Buffer | null;
  linkedAt: Date | null;
}

type MutableField =
  | 'nickname'
  | 'isDefault'
  | 'sortOrder'
  | 'status'
  | 'paymentLimitYen'
  | 'linkedAt';

const SELECT_ACCOUNT = `
  SELECT id, user_id AS userId, bank_code AS bankCode, bank_name AS bankName,
    branch_code AS branchCode, branch_name AS branchName, account_type AS accountType,
    account_number_last4 AS accountNumberLast4, encrypted_account_number AS encryptedAccountNumber,
    fingerprint, nickname, is_default AS isDefault, sort_order AS sortOrder, status,
    payment_limit_yen AS paymentLimitYen, encrypted_bank_token AS encryptedBankToken,
    linked_at AS linkedAt
  FROM linked_accounts`;

export function getAccount(
  database: Queryable,
  accountId: string
): Promise<Account> {
  return selectRequiredRow(database, `${SELECT_ACCOUNT} WHERE id = ?`, [
    accountId,
  ]);
}

/** Finds removed accounts too. */
export function findAccount(
  database: Queryable,
  accountId: string
): Promise<Account | undefined> {
  return selectRow(database, `${SELECT_ACCOUNT} WHERE id = ?`, [accountId]);
}

export function findRemovedAccount(
  database: Queryable,
  userId: string,
  fingerprint: string
): Promise<Account | undefined> {
  return selectRow(
    database,
    `${SELECT_ACCOUNT} WHERE user_id = ? AND fingerprint = ? AND status = 'removed'
     ORDER BY id DESC LIMIT 1`,
    [userId, fingerprint]
  );
}

export function listAccounts(
  database: Queryable,
  userId: string
): Promise<Account[]> {
  return selectRows(
    database,
    `${SELECT_ACCOUNT} WHERE user_id = ? AND status <> 'removed' ORDER BY sort_order`,
    [userId]
  );
}

/** Inserts the account with the status `linking`. */
export async function insertAccount(
  connection: Connection,
  account: Omit<Account, MutableField | 'encryptedBankToken'> &
    Pick<Account, 'sortOrder'>
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO linked_accounts (id, user_id, bank_code, bank_name, branch_code, branch_name,
       account_type, account_number_last4, encrypted_account_number, fingerprint, sort_order)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      account.id,
      account.userId,
      account.bankCode,
      account.bankName,
      account.branchCode,
      account.branchName,
      account.accountType,
      account.accountNumberLast4,
      account.encryptedAccountNumber,
      account.fingerprint,
      account.sortOrder,
    ]
  );
}

export async function deleteUserAccounts(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    'DELETE FROM linked_accounts WHERE user_id = ?',
    [userId]
  );
}

export async function updateFingerprint(
  database: Queryable,
  accountId: string,
  fingerprint: string
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE linked_accounts SET fingerprint = ? WHERE id = ?',
    [fingerprint, accountId]
  );
}

/** `updateAccount` leaves the token out, because it could write back a value that a rotation has re-encrypted. */
export async function updateBankToken(
  connection: Connection,
  accountId: string,
  encryptedBankToken: Buffer | null
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE linked_accounts SET encrypted_bank_token = ? WHERE id = ?',
    [encryptedBankToken, accountId]
  );
}

/** Writes every mutable column, so `currentAccount` must have been read under the user lock. */
export async function updateAccount(
  connection: Connection,
  currentAccount: Account,
  changes: Partial<Pick<Account, MutableField>>
): Promise<void> {
  const account = { ...currentAccount, ...changes };
  await executeStatement(
    connection,
    `UPDATE linked_accounts
     SET nickname = ?, is_default = ?, sort_order = ?, status = ?, payment_limit_yen = ?, linked_at = ?
     WHERE id = ?`,
    [
      account.nickname,
      account.isDefault,
      account.sortOrder,
      account.status,
      account.paymentLimitYen,
      account.linkedAt,
      account.id,
    ]
  );
}
