import {
  getPageCondition,
  joinConditions,
  type SqlCondition,
} from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import { selectRows, type Queryable } from '../../db/queries.js';
import type { AuditEntry } from '../../types/audit.js';

interface ListedAuditEntry extends AuditEntry {
  username: string | null;
  targetName: string | null;
}

/** An empty value matches every entry. */
export interface AuditFilter {
  action: string;
  targetId: string;
  username: string;
  timeRange?: { start: Date; end: Date };
}

function getFilterCondition(sql: string, value: string): SqlCondition {
  return value ? { sql, values: [value] } : { sql: 'TRUE', values: [] };
}

/** `idsSql` selects the ids of the listed entries, so that only those are joined. */
function getEntriesSql(idsSql: string): string {
  return `
    SELECT audit_entries.id, operator_id AS operatorId, username, ip_address AS ipAddress, action,
      target_id AS targetId, detail, outcome, audit_entries.created_at AS createdAt,
      COALESCE(
        (SELECT full_name FROM kyc_cases WHERE kyc_cases.id = target_id),
        (SELECT transaction_number FROM transactions WHERE transactions.id = target_id),
        (SELECT claim_number FROM claims WHERE claims.id = target_id),
        (SELECT reference FROM discrepancies WHERE discrepancies.id = target_id),
        (SELECT phone FROM users WHERE users.id = target_id),
        (SELECT store_name FROM merchants WHERE merchant_code = target_id)
      ) AS targetName
    FROM (${idsSql}) AS page JOIN audit_entries USING (id) LEFT JOIN operators ON operators.id = operator_id
    ORDER BY createdAt DESC, audit_entries.id DESC`;
}

/** Newest first. */
export function listAuditEntries(
  database: Queryable,
  { action, targetId, username, timeRange }: AuditFilter,
  { after, rowCount }: PageRequest
): Promise<ListedAuditEntry[]> {
  const where = joinConditions([
    getFilterCondition('action = ?', action),
    getFilterCondition('target_id = ?', targetId),
    getFilterCondition(
      'operator_id IN (SELECT id FROM operators WHERE username = ?)',
      username
    ),
    ...(timeRange
      ? [
          {
            sql: 'created_at >= ? AND created_at < ?',
            values: [timeRange.start, timeRange.end],
          },
        ]
      : []),
    getPageCondition('created_at', 'id', after),
  ]);
  return selectRows(
    database,
    getEntriesSql(
      `SELECT id FROM audit_entries WHERE ${where.sql} ORDER BY created_at DESC, id DESC LIMIT ?`
    ),
    [...where.values, String(rowCount)]
  );
}

/** Lists the 50 latest decisions on the user, their identity cases and their holds. */
export function listUserDecisions(
  database: Queryable,
  userId: string
): Promise<ListedAuditEntry[]> {
  return selectRows(
    database,
    getEntriesSql(
      `SELECT id FROM (
         SELECT id AS target_id FROM users WHERE id = ?
         UNION SELECT id FROM kyc_cases WHERE user_id = ?
         UNION SELECT transaction_id FROM fraud_flags WHERE user_id = ?
       ) AS targets JOIN audit_entries USING (target_id)
       WHERE action <> 'viewKycImage' ORDER BY created_at DESC LIMIT 50`
    ),
    [userId, userId, userId]
  );
}
