import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  selectRow,
  type Queryable,
} from '../../db/queries.js';
import type { Member, Merchant } from '../../types/merchant.js';

export interface PortalSession {
  tokenHash: string;
  memberId: string;
  email: string;
  role: Member['role'];
  merchantId: string;
  storeName: string;
  merchantStatus: Merchant['status'];
  expiresAt: Date;
}

export function findPortalSession(
  database: Queryable,
  tokenHash: string
): Promise<PortalSession | undefined> {
  return selectRow(
    database,
    `SELECT token_hash AS tokenHash, member_id AS memberId, email, role, merchant_id AS merchantId,
       store_name AS storeName, status AS merchantStatus, expires_at AS expiresAt
     FROM portal_sessions
     JOIN merchant_members ON merchant_members.id = member_id
     JOIN merchants ON merchants.id = merchant_id
     WHERE token_hash = ?`,
    [tokenHash]
  );
}

export async function insertPortalSession(
  database: Queryable,
  session: Pick<PortalSession, 'tokenHash' | 'memberId' | 'expiresAt'>
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO portal_sessions (token_hash, member_id, expires_at) VALUES (?, ?, ?)',
    [session.tokenHash, session.memberId, session.expiresAt]
  );
}

export async function deletePortalSession(
  database: Queryable,
  tokenHash: string
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM portal_sessions WHERE token_hash = ?',
    [tokenHash]
  );
}

export function purgePortalSessions(
  database: Queryable,
  expiredBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM portal_sessions WHERE expires_at < ?',
    [expiredBefore]
  );
}
