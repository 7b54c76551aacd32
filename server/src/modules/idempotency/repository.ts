import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  hasRows,
  selectRow,
  type Queryable,
} from '../../db/queries.js';

export interface RequestIdentity {
  keyHash: string;
  requestHash: string;
}

export function hasRequest(
  database: Queryable,
  { keyHash }: RequestIdentity
): Promise<boolean> {
  return hasRows(
    database,
    'SELECT key_hash FROM idempotent_requests WHERE key_hash = ?',
    [keyHash]
  );
}

/** Frees the key if it has expired, or belongs to a different request. */
export async function deleteSupersededRequest(
  database: Queryable,
  { keyHash, requestHash }: RequestIdentity,
  now: Date
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM idempotent_requests WHERE key_hash = ? AND (request_hash <> ? OR expires_at <= ?)',
    [keyHash, requestHash, now]
  );
}

/** Returns false if the key is in use. Unlike a plain INSERT, concurrent calls cannot deadlock. */
export async function insertRequest(
  database: Queryable,
  { keyHash, requestHash }: RequestIdentity,
  expiresAt: Date
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO idempotent_requests (key_hash, request_hash, expires_at) VALUES (?, ?, ?)
     ON DUPLICATE KEY UPDATE repeat_count = repeat_count + 1`,
    [keyHash, requestHash, expiresAt]
  );
  // MySQL counts an updated row twice.
  return rowCount === 1;
}

export async function findEncryptedResponse(
  database: Queryable,
  { keyHash, requestHash }: RequestIdentity
): Promise<Buffer | undefined> {
  const row = await selectRow<{ encryptedResponse: Buffer | null }>(
    database,
    `SELECT encrypted_response AS encryptedResponse FROM idempotent_requests
     WHERE key_hash = ? AND request_hash = ?`,
    [keyHash, requestHash]
  );
  return row?.encryptedResponse ?? undefined;
}

export async function updateResponse(
  database: Queryable,
  { keyHash, requestHash }: RequestIdentity,
  encryptedResponse: Buffer,
  expiresAt: Date
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE idempotent_requests SET encrypted_response = ?, expires_at = ?
     WHERE key_hash = ? AND request_hash = ?`,
    [encryptedResponse, expiresAt, keyHash, requestHash]
  );
}

export async function deleteRequest(
  database: Queryable,
  { keyHash, requestHash }: RequestIdentity
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM idempotent_requests WHERE key_hash = ? AND request_hash = ?',
    [keyHash, requestHash]
  );
}

export function purgeIdempotentRequests(
  database: Queryable,
  now: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM idempotent_requests WHERE expires_at <= ?',
    [now]
  );
}
