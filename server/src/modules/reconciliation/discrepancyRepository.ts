import { getPageCondition } from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  selectRow,
  selectRows,
  type Queryable,
} from '../../db/queries.js';
import type { Network, Outcome } from '../../types/gateway.js';

export interface Finding {
  network: Network;
  reference: string;
  /** `missingRecord` is missing from our transactions, and `missingEntry` from the statements. */
  kind:
    | 'missingRecord'
    | 'missingEntry'
    | 'amountMismatch'
    | 'outcomeMismatch'
    | 'unknownWebhook';
  networkAmountYen: number | null;
  networkOutcome: Outcome;
  /** Null if a webhook revealed it. */
  statementDate: string | null;
}

export interface Discrepancy extends Finding {
  id: string;
  createdAt: Date;
  status: 'open' | 'resolved' | 'adopted';
  note: string | null;
  resolvedAt: Date | null;
}

const SELECT_DISCREPANCY = `
  SELECT id, network, reference, kind, network_amount_yen AS networkAmountYen,
    network_outcome AS networkOutcome, statement_date AS statementDate, created_at AS createdAt,
    status, note, resolved_at AS resolvedAt
  FROM discrepancies`;

export function findDiscrepancy(
  database: Queryable,
  discrepancyId: string
): Promise<Discrepancy | undefined> {
  return selectRow(database, `${SELECT_DISCREPANCY} WHERE id = ?`, [
    discrepancyId,
  ]);
}

/** Newest first. */
export function listDiscrepancies(
  database: Queryable,
  status: string,
  { after, rowCount }: PageRequest
): Promise<Discrepancy[]> {
  const page = getPageCondition('created_at', 'id', after);
  return selectRows(
    database,
    `${SELECT_DISCREPANCY} WHERE status = ? AND (${page.sql}) ORDER BY created_at DESC, id DESC LIMIT ?`,
    [status, ...page.values, String(rowCount)]
  );
}

/** A reference has one discrepancy of each kind. While it is open, a return replaces its outcome. */
export async function upsertDiscrepancy(
  database: Queryable,
  discrepancy: Finding & Pick<Discrepancy, 'id' | 'createdAt'>
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO discrepancies (id, network, reference, kind, network_amount_yen, network_outcome,
       statement_date, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?) AS new
     ON DUPLICATE KEY UPDATE network_outcome = IF(
       discrepancies.status = 'open' AND new.network_outcome->>'$.status' = 'returned',
       new.network_outcome, discrepancies.network_outcome)`,
    [
      discrepancy.id,
      discrepancy.network,
      discrepancy.reference,
      discrepancy.kind,
      discrepancy.networkAmountYen,
      JSON.stringify(discrepancy.networkOutcome),
      discrepancy.statementDate,
      discrepancy.createdAt,
    ]
  );
}

/** Returns false unless the discrepancy was open. */
export async function closeDiscrepancy(
  database: Queryable,
  {
    id,
    status,
    note,
    resolvedAt,
  }: Pick<Discrepancy, 'id' | 'status' | 'note' | 'resolvedAt'>
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    "UPDATE discrepancies SET status = ?, note = ?, resolved_at = ? WHERE id = ? AND status = 'open'",
    [status, note, resolvedAt, id]
  );
  return rowCount === 1;
}

export function purgeDiscrepancies(
  database: Queryable,
  resolvedBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM discrepancies WHERE resolved_at < ?',
    [resolvedBefore]
  );
}
