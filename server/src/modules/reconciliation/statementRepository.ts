import { deleteInBatches } from '../../db/purge.js';
import {
  executeListStatement,
  executeStatement,
  insertUnlessDuplicate,
  selectRequiredRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Network } from '../../types/gateway.js';

/** One network's statement of one day (`YYYY-MM-DD`) in Japan time. */
export interface Statement {
  network: Network;
  date: string;
}

interface Total {
  count: number;
  amountYen: number;
}

/** By transaction type, or `return`. */
type DayTotals = Record<string, { network: Total; recorded: Total }>;

export interface StatementDay extends Statement {
  totals: DayTotals;
  discrepancyCount: number;
}

export function getCursor(
  database: Queryable,
  network: Network
): Promise<{ nextDate: string; startedAt: Date }> {
  return selectRequiredRow(
    database,
    'SELECT next_date AS nextDate, started_at AS startedAt FROM statement_cursors WHERE network = ?',
    [network]
  );
}

/** Returns false if another instance is reading the statement, or has read it. */
export async function claimStatement(
  database: Queryable,
  { network, date }: Statement,
  { now, claimedUntil }: { now: Date; claimedUntil: Date }
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE statement_cursors SET claimed_until = ?
     WHERE network = ? AND next_date = ? AND (claimed_until IS NULL OR claimed_until <= ?)`,
    [claimedUntil, network, date, now]
  );
  return rowCount === 1;
}

export async function advanceCursor(
  connection: Connection,
  { network, date }: Statement
): Promise<void> {
  await executeStatement(
    connection,
    `UPDATE statement_cursors SET next_date = next_date + INTERVAL 1 DAY, claimed_until = NULL
     WHERE network = ? AND next_date = ?`,
    [network, date]
  );
}

/** Has no effect if the day is stored. */
export async function insertStatementDay(
  connection: Connection,
  { date, network, totals, discrepancyCount }: StatementDay
): Promise<void> {
  await insertUnlessDuplicate(
    connection,
    'INSERT INTO statement_days (statement_date, network, totals, discrepancy_count) VALUES (?, ?, ?, ?)',
    [date, network, JSON.stringify(totals), discrepancyCount]
  );
}

/** `month` is `YYYY-MM`. Newest first. */
export function listStatementDays(
  database: Queryable,
  month: string
): Promise<StatementDay[]> {
  const firstDate = `${month}-01`;
  return selectRows(
    database,
    `SELECT statement_date AS date, network, totals, discrepancy_count AS discrepancyCount
     FROM statement_days WHERE statement_date BETWEEN ? AND LAST_DAY(?) ORDER BY date DESC, network`,
    [firstDate, firstDate]
  );
}

/** `references` must not be empty. */
export async function insertListedReferences(
  database: Queryable,
  date: string,
  references: string[]
): Promise<void> {
  await executeListStatement(
    database,
    'INSERT IGNORE INTO statement_references (reference, statement_date) VALUES ?',
    [references.map((reference) => [reference, date])]
  );
}

export function purgeListedReferences(
  database: Queryable,
  listedBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM statement_references WHERE statement_date < ?',
    [listedBefore]
  );
}

export function purgeStatementDays(
  database: Queryable,
  datedBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM statement_days WHERE statement_date < ?',
    [datedBefore]
  );
}
