import {
  executeStatement,
  selectRows,
  type Queryable,
} from '../../db/queries.js';
import type { Member } from '../../types/merchant.js';

const MEMBER_COLUMNS = `merchant_members.id, merchant_id AS merchantId, email, role,
  merchant_members.created_at AS createdAt`;

/** Lists the owners first. */
export function listMembers(
  database: Queryable,
  merchantId: string
): Promise<Member[]> {
  return selectRows(
    database,
    `SELECT ${MEMBER_COLUMNS} FROM merchant_members WHERE merchant_id = ? ORDER BY role, id`,
    [merchantId]
  );
}

/** Lists the merchants that `email` has joined: open ones first, and then in the order of joining. */
export function listMemberships(
  database: Queryable,
  email: string
): Promise<(Member & { storeName: string })[]> {
  return selectRows(
    database,
    `SELECT ${MEMBER_COLUMNS}, store_name AS storeName
     FROM merchant_members JOIN merchants ON merchants.id = merchant_id
     WHERE email = ? ORDER BY status, merchant_members.id`,
    [email]
  );
}

/** An existing member can become an owner, but an owner never becomes staff. */
export async function upsertMember(
  database: Queryable,
  member: Member
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO merchant_members (id, merchant_id, email, role, created_at) VALUES (?, ?, ?, ?, ?) AS invited
     ON DUPLICATE KEY UPDATE role = IF(invited.role = 'owner', 'owner', merchant_members.role)`,
    [member.id, member.merchantId, member.email, member.role, member.createdAt]
  );
}

/** The member's sessions are deleted by cascade. Returns false if the merchant has no such member. */
export async function deleteMember(
  database: Queryable,
  merchantId: string,
  memberId: string
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM merchant_members WHERE merchant_id = ? AND id = ?',
    [merchantId, memberId]
  );
  return rowCount === 1;
}
