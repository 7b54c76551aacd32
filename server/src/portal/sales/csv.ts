import type { Response } from 'express';
import type { Queryable } from '../../db/queries.js';
import { sendCsv, type CsvRow } from '../../http/csv.js';
import {
  listSalesEntries,
  type SalesEntry,
  type SalesFilter,
} from '../../modules/payments/salesRepository.js';
import {
  formatDateTime,
  formatTransactionNumber,
} from '../../sites/formatters.js';

const BATCH_ROW_COUNT = 1000;

function toCsvRow(entry: SalesEntry): CsvRow {
  const isRefund = entry.type === 'refund';
  return [
    formatDateTime(entry.createdAt),
    isRefund ? '返金' : 'お支払い',
    isRefund ? -entry.amountYen : entry.amountYen,
    formatTransactionNumber(entry.transactionNumber),
  ];
}

async function* generateRows(
  database: Queryable,
  filter: SalesFilter
): AsyncIterable<CsvRow> {
  let entries: SalesEntry[] = [];
  do {
    entries = await listSalesEntries(database, filter, {
      after: entries.at(-1),
      rowCount: BATCH_ROW_COUNT,
    });
    yield* entries.map(toCsvRow);
  } while (entries.length === BATCH_ROW_COUNT);
}

export function sendSalesCsv(
  database: Queryable,
  response: Response,
  filter: SalesFilter,
  periodName: string
): Promise<void> {
  return sendCsv(response, {
    fileName: `jikapay-sales-${periodName}.csv`,
    columns: ['日時', '種別', '金額（円）', '取引番号'],
    rows: generateRows(database, filter),
  });
}
