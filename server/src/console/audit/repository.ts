import {
  getPageCondition,
  joinConditions,
  type SqlCondition,
} from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import {
  executeStatement,
  selectRows,
  type Queryable,
} from '../../db/queries.js';

export type AccessAction = 'signIn' | 'createOperator' | 'disableOperator';

export type AuditAction =
  | AccessAction
  | 'viewKycImage'
  | 'eraseKycImage'
  | 'approveKycCase'
  | 'rejectKycCase'
  | 'approveHold'
  | 'declineHold'
  | 'inquireTransaction'
  | 'answerClaim'
  | 'closeClaim'
  | 'publishAnnouncement'
  | 'withdrawAnnouncement'
  | 'suspendUser'
  | 'restoreUser'
  | 'closeUser'
  | 'movePhone'
  | 'releasePhone'
  | 'createMerchant'
  | 'editMerchant'
  | 'closeMerchant'
  | 'reopenMerchant'
  | 'inviteOwner'
  | 'removeMember'
  | 'issueApiKey';

export interface Actor {
  operatorId: string;
  /** Null for a command that was run on the server. */
  ipAddress: string | null;
}

export interface AuditEntry extends Actor {
  id: string;
  action: AuditAction;
  targetId: string;
  detail: string | null;
  outcome: 'unknown' | 'applied' | 'unchanged';
  createdAt: Date;
}

export interface ListedAuditEntry extends AuditEntry {
  username: string;
  targetName: string | null;
}

/** An empty value matches every entry. */
export interface AuditFilter {
  action: string;
  targetId: string;
  username: string;
}

export async function insertAuditEntry(
  database: Queryable,
  entry: AuditEntry
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO audit_entries (id, operator_id, ip_address, action, target_id, detail, outcome, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      entry.id,
      entry.operatorId,
      entry.ipAddress,
      entry.action,
      entry.targetId,
      entry.detail,
      entry.outcome,
      entry.createdAt,
    ]
  );
}

export async function updateAuditOutcome(
  database: Queryable,
  entryId: string,
  outcome: AuditEntry['outcome']
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE audit_entries SET outcome = ? WHERE id = ?',
    [outcome, entryId]
  );
}

function getFilterCondition(column: string, value: string): SqlCondition {
  return value
    ? { sql: `${column} = ?`, values: [value] }
    : { sql: 'TRUE', values: [] };
}

/** Newest first. */
export function listAuditEntries(
  database: Queryable,
  filter: AuditFilter,
  { after, rowCount }: PageRequest
): Promise<ListedAuditEntry[]> {
  const where = joinConditions([
    getFilterCondition('action', filter.action),
    getFilterCondition('target_id', filter.targetId),
    getFilterCondition('username', filter.username),
    getPageCondition('audit_entries.created_at', 'audit_entries.id', after),
  ]);
  return selectRows(
    database,
    `SELECT audit_entries.id, operator_id AS operatorId, username, ip_address AS ipAddress, action,
       target_id AS targetId, detail, outcome, audit_entries.created_at AS createdAt,
       COALESCE(
         (SELECT full_name FROM kyc_cases WHERE kyc_cases.id = target_id),
         (SELECT transaction_number FROM transactions WHERE transactions.id = target_id),
         (SELECT claim_number FROM claims WHERE claims.id = target_id),
         (SELECT phone FROM users WHERE users.id = target_id),
         (SELECT store_name FROM merchants WHERE merchant_code = target_id)
       ) AS targetName
     FROM audit_entries STRAIGHT_JOIN operators ON operators.id = operator_id
     WHERE ${where.sql} ORDER BY audit_entries.created_at DESC, audit_entries.id DESC LIMIT ?`,
    [...where.values, String(rowCount)]
  );
}
