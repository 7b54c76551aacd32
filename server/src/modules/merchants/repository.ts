import {
  executeStatement,
  insertUnlessDuplicate,
  selectRequiredRow,
  selectRow,
  type Queryable,
  type SqlValue,
} from '../../db/queries.js';
import type { Merchant, MerchantProfile } from '../../types/merchant.js';

/** A profile with the `toSearchText` of its texts. */
export interface SearchableProfile extends MerchantProfile {
  searchName: string;
  searchStoreName: string;
  searchAddress: string;
}

const SELECT_MERCHANT = `
  SELECT id, merchant_code AS merchantCode, name, store_name AS storeName, category,
    postal_code AS postalCode, address, status, api_key_hash AS apiKeyHash, api_key_version AS apiKeyVersion,
    charges_blocked_until AS chargesBlockedUntil, created_at AS createdAt
  FROM merchants`;

const SET_PROFILE = `
  SET name = ?, store_name = ?, category = ?, postal_code = ?, address = ?,
    search_name = ?, search_store_name = ?, search_address = ?`;

function getProfileValues(profile: SearchableProfile): SqlValue[] {
  return [
    profile.name,
    profile.storeName,
    profile.category,
    profile.postalCode,
    profile.address,
    profile.searchName,
    profile.searchStoreName,
    profile.searchAddress,
  ];
}

export function getMerchant(
  database: Queryable,
  merchantId: string
): Promise<Merchant> {
  return selectRequiredRow(database, `${SELECT_MERCHANT} WHERE id = ?`, [
    merchantId,
  ]);
}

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
  merchant: Merchant & SearchableProfile
): Promise<boolean> {
  return insertUnlessDuplicate(
    database,
    `INSERT INTO merchants ${SET_PROFILE}, id = ?, merchant_code = ?, status = ?, created_at = ?`,
    [
      ...getProfileValues(merchant),
      merchant.id,
      merchant.merchantCode,
      merchant.status,
      merchant.createdAt,
    ]
  );
}

/** Returns false if no merchant has the id. */
export async function updateMerchantProfile(
  database: Queryable,
  merchantId: string,
  profile: SearchableProfile
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE merchants ${SET_PROFILE} WHERE id = ?`,
    [...getProfileValues(profile), merchantId]
  );
  return rowCount === 1;
}

/** Returns false if the stored version is not `apiKeyVersion`. */
export async function replaceApiKeyHash(
  database: Queryable,
  { id, apiKeyVersion }: Pick<Merchant, 'id' | 'apiKeyVersion'>,
  apiKeyHash: string
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE merchants SET api_key_hash = ?, api_key_version = api_key_version + 1
     WHERE id = ? AND api_key_version = ?`,
    [apiKeyHash, id, apiKeyVersion]
  );
  return rowCount === 1;
}

/** Returns false if the merchant already has `status`. */
async function updateMerchantStatus(
  database: Queryable,
  merchantId: string,
  status: Merchant['status']
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'UPDATE merchants SET status = ? WHERE id = ? AND status <> ?',
    [status, merchantId, status]
  );
  return rowCount === 1;
}

export function closeMerchant(
  database: Queryable,
  merchantId: string
): Promise<boolean> {
  return updateMerchantStatus(database, merchantId, 'closed');
}

export function reopenMerchant(
  database: Queryable,
  merchantId: string
): Promise<boolean> {
  return updateMerchantStatus(database, merchantId, 'active');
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
