import {
  executeStatement,
  insertUnlessDuplicate,
  selectRow,
  type Queryable,
} from '../../db/queries.js';

export interface Merchant {
  id: string;
  merchantCode: string;
  name: string;
  storeName: string;
  status: 'active' | 'closed';
  apiKeyHash: string | null;
  chargesBlockedUntil: Date | null;
  createdAt: Date;
}

const SELECT_MERCHANT = `
  SELECT id, merchant_code AS merchantCode, name, store_name AS storeName, status,
    api_key_hash AS apiKeyHash, charges_blocked_until AS chargesBlockedUntil, created_at AS createdAt
  FROM merchants`;

export function findMerchantByCode(
  database: Queryable,
  merchantCode: string
): Promise<Merchant | undefined> {
  return selectRow(database, `${SELECT_MERCHANT} WHERE merchant_code = ?`, [
    merchantCode,
  ]);
}

export function findMerchantByApiKeyHash(
  database: Queryable,
  apiKeyHash: string
): Promise<Merchant | undefined> {
  return selectRow(database, `${SELECT_MERCHANT} WHERE api_key_hash = ?`, [
    apiKeyHash,
  ]);
}

/** Returns false if the merchant code is taken. */
export function insertMerchant(
  database: Queryable,
  merchant: Merchant
): Promise<boolean> {
  return insertUnlessDuplicate(
    database,
    `INSERT INTO merchants (id, merchant_code, name, store_name, status, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      merchant.id,
      merchant.merchantCode,
      merchant.name,
      merchant.storeName,
      merchant.status,
      merchant.createdAt,
    ]
  );
}

export async function updateApiKeyHash(
  database: Queryable,
  merchantId: string,
  apiKeyHash: string
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE merchants SET api_key_hash = ? WHERE id = ?',
    [apiKeyHash, merchantId]
  );
}

export async function closeMerchant(
  database: Queryable,
  merchantId: string
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE merchants SET status = 'closed' WHERE id = ?",
    [merchantId]
  );
}

export async function blockCharges(
  database: Queryable,
  merchantId: string,
  blockedUntil: Date
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE merchants SET charges_blocked_until = ? WHERE id = ?',
    [blockedUntil, merchantId]
  );
}
