import { executeStatement, type Queryable } from '../../db/queries.js';
import type { AuditEntry } from '../../types/audit.js';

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
