import type { Config } from '../config.js';
import { decryptData, decryptWithKey, encryptData } from '../crypto.js';
import { iterateKeys } from './keyIteration.js';
import { executeStatement, selectRows, type Queryable } from './queries.js';

interface EncryptedColumn {
  table: string;
  keyColumn: string;
  column: string;
}

export const ENCRYPTED_COLUMNS: EncryptedColumn[] = [
  {
    table: 'card_evidence',
    keyColumn: 'case_id',
    column: 'encrypted_evidence',
  },
  {
    table: 'idempotent_requests',
    keyColumn: 'key_hash',
    column: 'encrypted_response',
  },
  { table: 'kyc_images', keyColumn: 'case_id', column: 'encrypted_jpeg' },
  {
    table: 'linked_accounts',
    keyColumn: 'id',
    column: 'encrypted_account_number',
  },
  { table: 'linked_accounts', keyColumn: 'id', column: 'encrypted_bank_token' },
  { table: 'operators', keyColumn: 'id', column: 'encrypted_totp_secret' },
];

/** Encrypts the column's values with the primary key, and returns how many had another key. */
export async function reencryptColumn(
  database: Queryable,
  config: Config,
  { table, keyColumn, column }: EncryptedColumn
): Promise<number> {
  let changedCount = 0;
  for await (const key of iterateKeys(database, table, keyColumn)) {
    const rows = await selectRows<{ value: Buffer }>(
      database,
      `SELECT ${column} AS value FROM ${table} WHERE ${keyColumn} = ? AND ${column} IS NOT NULL`,
      [key]
    );
    for (const { value } of rows) {
      if (!decryptWithKey(config.ENCRYPTION_KEY, value)) {
        // The condition keeps a value that the server has changed meanwhile.
        changedCount += await executeStatement(
          database,
          `UPDATE ${table} SET ${column} = ? WHERE ${keyColumn} = ? AND ${column} = ?`,
          [encryptData(config, decryptData(config, value)), key, value]
        );
      }
    }
  }
  return changedCount;
}
