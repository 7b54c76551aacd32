import { executeStatement, type Queryable } from '../../db/queries.js';

export type AccessAction =
  'signIn' | 'createOperator' | 'changeRole' | 'disableOperator';

export type AuditAction =
  | AccessAction
  | 'viewKycImage'
  | 'eraseKycImage'
  | 'approveKycCase'
  | 'rejectKycCase'
  | 'approveHold'
  | 'declineHold'
  | 'inquireTransaction'
  | 'resolveDiscrepancy'
  | 'adoptOutcome'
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
  /** Null for a sign-in with an unknown username. */
  operatorId: string | null;
  /** Null for a command that was run on the server. */
  ipAddress: string | null;
}

export interface AuditEntry extends Actor {
  id: string;
  action: AuditAction;
  targetId: string;
  detail: string | null;
  outcome: 'unknown' | 'applied' | 'unchanged' | 'refused';
  createdAt: Date;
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
