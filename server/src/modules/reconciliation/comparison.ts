import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, getJapanDayRange, MINUTE_MS } from '../../time.js';
import type { GatewaySchemas } from '../../types/gateway.js';
import type { Transaction } from '../../types/transaction.js';
import { listNetworkTypes } from '../transactions/handler.js';
import { applyOutcome, isContradicted } from '../transactions/outcomes.js';
import { getTransaction } from '../transactions/repository.js';
import type { Finding } from './discrepancyRepository.js';
import { recordDiscrepancy } from './discrepancyService.js';
import {
  listCompletedRecords,
  listRecords,
  type CompletedRecord,
  type TransactionRecord,
} from './recordRepository.js';
import {
  getCursor,
  insertListedReferences,
  type Statement,
  type StatementDay,
} from './statementRepository.js';

type StatementEntry = GatewaySchemas['StatementEntry'];

/** How far a network's clock may be ahead of ours, and how long it takes to close a day. */
export const CLOSING_DELAY_MS = 10 * MINUTE_MS;

function addToTotal(
  day: StatementDay,
  type: string,
  side: 'network' | 'recorded',
  amountYen: number
): void {
  day.totals[type] ??= {
    network: { count: 0, amountYen: 0 },
    recorded: { count: 0, amountYen: 0 },
  };
  day.totals[type][side].count++;
  day.totals[type][side].amountYen += amountYen;
}

async function reportFinding(
  dependencies: Dependencies,
  day: StatementDay,
  finding: Omit<Finding, 'network' | 'statementDate'>
): Promise<void> {
  day.discrepancyCount++;
  await recordDiscrepancy(dependencies, {
    ...finding,
    network: day.network,
    statementDate: day.date,
  });
}

function findMismatch(
  entry: StatementEntry,
  record: TransactionRecord | undefined
): Finding['kind'] | undefined {
  if (record?.type !== entry.type) {
    return 'missingRecord';
  }
  if (record.amountYen !== entry.amountYen) {
    return 'amountMismatch';
  }
  return isContradicted(record, entry.outcome) ? 'outcomeMismatch' : undefined;
}

/** A statement is one more source of outcomes: it settles a pending transaction, and a return whose webhook was lost. */
async function applyEntry(
  dependencies: Dependencies,
  { outcome }: StatementEntry,
  record: TransactionRecord
): Promise<Transaction['status']> {
  const isUnrecordedReturn =
    record.type === 'transfer' &&
    record.status === 'completed' &&
    outcome.status === 'returned';
  if (record.status !== 'pending' && !isUnrecordedReturn) {
    return record.status;
  }
  const transaction = await getTransaction(dependencies.pool, record.id);
  return (await applyOutcome(dependencies, transaction, outcome)).status;
}

async function compareEntry(
  dependencies: Dependencies,
  day: StatementDay,
  entry: StatementEntry,
  record: TransactionRecord | undefined
): Promise<void> {
  const { reference, amountYen, outcome } = entry;
  const kind = findMismatch(entry, record);
  if (kind) {
    await reportFinding(dependencies, day, {
      reference,
      kind,
      networkAmountYen: amountYen,
      networkOutcome: outcome,
    });
  }

  const type = outcome.status === 'returned' ? 'return' : entry.type;
  if ('networkRef' in outcome) {
    addToTotal(day, type, 'network', amountYen);
  }
  if (record?.type === entry.type) {
    const status = kind
      ? record.status
      : await applyEntry(dependencies, entry, record);
    if (status !== 'pending' && status !== 'failed') {
      addToTotal(day, type, 'recorded', record.amountYen);
    }
  }
}

async function comparePage(
  dependencies: Dependencies,
  day: StatementDay,
  entries: StatementEntry[]
): Promise<void> {
  const references = entries.map(({ reference }) => reference);
  await insertListedReferences(dependencies.pool, day.date, references);
  const records = await listRecords(dependencies.pool, references);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const entry of entries) {
    await compareEntry(
      dependencies,
      day,
      entry,
      recordsById.get(entry.reference)
    );
  }
}

/**
 * A network executes a transaction before we complete it, so one that completed on this
 * day is in this statement or an earlier one. The day's last minutes wait for the next.
 */
async function reportUnlistedRecords(
  dependencies: Dependencies,
  day: StatementDay
): Promise<void> {
  const { pool, transactionHandlers } = dependencies;
  const types = listNetworkTypes(transactionHandlers, day.network);
  const { startedAt } = await getCursor(pool, day.network);
  const range = getJapanDayRange(day.date);
  const end = addMilliseconds(range.end, -CLOSING_DELAY_MS);

  let after: Pick<CompletedRecord, 'completedAt' | 'id'> | undefined = {
    completedAt: addMilliseconds(range.start, -CLOSING_DELAY_MS),
    id: '',
  };
  while (after) {
    const records = await listCompletedRecords(pool, after, end);
    for (const { id, type, amountYen, createdAt, statementDate } of records) {
      if (!statementDate && types.includes(type) && createdAt >= startedAt) {
        addToTotal(day, type, 'recorded', amountYen);
        await reportFinding(dependencies, day, {
          reference: id,
          kind: 'missingEntry',
          networkAmountYen: null,
          networkOutcome: { status: 'refused', code: 'NOT_RECEIVED' },
        });
      }
    }
    after = records.at(-1);
  }
}

/** Stores the statement's discrepancies and returns its totals. It holds one page at a time, and is safe to repeat. */
export async function compareStatement(
  dependencies: Dependencies,
  statement: Statement
): Promise<StatementDay> {
  const gateway = dependencies.gateways[statement.network];
  const day: StatementDay = { ...statement, totals: {}, discrepancyCount: 0 };
  let cursor: string | null = null;
  do {
    const page = await gateway.getStatementPage(statement.date, cursor);
    if (page.entries.length > 0) {
      await comparePage(dependencies, day, page.entries);
    }
    cursor = page.nextCursor;
  } while (cursor);
  await reportUnlistedRecords(dependencies, day);
  return day;
}
