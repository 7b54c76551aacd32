import { selectRequiredRow, type Queryable } from '../db/queries.js';

export interface QueueState {
  rowCount: number;
  oldestAt: Date | null;
}

export function getKycQueueState(database: Queryable): Promise<QueueState> {
  return selectRequiredRow(
    database,
    "SELECT COUNT(*) AS rowCount, MIN(submitted_at) AS oldestAt FROM kyc_cases WHERE status = 'pending'"
  );
}

export function getHoldQueueState(database: Queryable): Promise<QueueState> {
  return selectRequiredRow(
    database,
    `SELECT COUNT(*) AS rowCount, MIN(created_at) AS oldestAt FROM transactions
     WHERE review_expires_at IS NOT NULL`
  );
}

export function getDiscrepancyQueueState(
  database: Queryable
): Promise<QueueState> {
  return selectRequiredRow(
    database,
    "SELECT COUNT(*) AS rowCount, MIN(created_at) AS oldestAt FROM discrepancies WHERE status = 'open'"
  );
}

export function getClaimQueueState(database: Queryable): Promise<QueueState> {
  return selectRequiredRow(
    database,
    "SELECT COUNT(*) AS rowCount, MIN(created_at) AS oldestAt FROM claims WHERE status = 'open'"
  );
}

/** Covers the transactions created up to `createdUntil` that await a network's result. */
export function getPendingQueueState(
  database: Queryable,
  createdUntil: Date
): Promise<QueueState> {
  return selectRequiredRow(
    database,
    `SELECT COUNT(*) AS rowCount, MIN(created_at) AS oldestAt FROM transactions
     WHERE reconcile_at IS NOT NULL AND created_at <= ?`,
    [createdUntil]
  );
}

export async function countOutboxTasks(database: Queryable): Promise<number> {
  const { rowCount } = await selectRequiredRow<{ rowCount: number }>(
    database,
    'SELECT COUNT(*) AS rowCount FROM outbox_tasks'
  );
  return rowCount;
}
