import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { CsvFile, CsvRow } from '../../http/csv.js';
import { getJapanDayRange, isCalendarDate, toJapanTime } from '../../time.js';
import type { RequestQuery } from '../../types/api.js';
import type { Transaction } from '../../types/transaction.js';
import { getUser } from '../users/repository.js';
import { LABELS, type Labels } from './labels.js';
import { loadTransactions } from './loadTransactions.js';
import {
  listMovements,
  type Movement,
  type MovementQuery,
  type MovementType,
} from './movementRepository.js';

const BATCH_SIZE = 250;
const CREDIT_TYPES: MovementType[] = ['incomingTransfer', 'refund', 'return'];

/** With hyphens, Excel reads a long number as text. */
function hyphenateDigits(digits: string): string {
  return digits.replace(/(\d{4})(?=\d)/g, '$1-');
}

function describeTransaction(
  { id, details }: Transaction,
  labels: Labels
): [name: string, description: string] {
  switch (details.type) {
    case 'payment':
      return [details.storeName, ''];
    case 'transfer':
      return [details.resolvedName, details.message];
    case 'incomingTransfer':
      return [details.senderName, details.message];
    case 'taxPayment':
      return [
        labels.taxes[
          details.includesCityPlanningTax
            ? 'fixedPropertyWithCityPlanning'
            : details.taxType
        ],
        `${details.municipalityName} ${hyphenateDigits(details.paymentNumber)}`,
      ];
    case 'refund':
      throw new Error(
        `Transaction ${id} is a refund, which its payment describes`
      );
  }
}

function toCsvRow(
  { movedAt, type, amountYen }: Movement,
  transaction: Transaction,
  labels: Labels
): CsvRow {
  const time = toJapanTime(movedAt);
  const [name, description] = describeTransaction(transaction, labels);
  const isCredit = CREDIT_TYPES.includes(type);
  return [
    time.format('YYYY/MM/DD'),
    time.format('HH:mm:ss'),
    labels.movementTypes[type],
    name,
    isCredit ? null : amountYen,
    isCredit ? amountYen : null,
    `${transaction.bankName} ***${transaction.accountNumberLast4}`,
    hyphenateDigits(transaction.transactionNumber),
    description,
    transaction.memo,
  ];
}

/** Reads one batch at a time, so that a slow client holds no connection. */
async function* generateRows(
  database: Queryable,
  query: MovementQuery,
  labels: Labels
): AsyncGenerator<CsvRow> {
  let movements: Movement[] = [];
  do {
    const after = movements.at(-1) ?? query.after;
    movements = await listMovements(database, { ...query, after });
    const getTransaction = await loadTransactions(
      database,
      movements.map(({ transactionId }) => transactionId)
    );
    for (const movement of movements) {
      yield toCsvRow(movement, getTransaction(movement.transactionId), labels);
    }
  } while (movements.length === query.rowCount);
}

export async function createHistoryExport(
  { pool }: Dependencies,
  userId: string,
  { from, to, accountId, language }: RequestQuery<'exportHistory'>
): Promise<CsvFile> {
  if (!isCalendarDate(from) || !isCalendarDate(to) || from > to) {
    throw new ApiError(
      'INVALID_REQUEST',
      `from (${from}) and to (${to}) must be calendar dates, in that order`
    );
  }
  const labels = LABELS[language ?? (await getUser(pool, userId)).language];
  const query: MovementQuery = {
    userId,
    accountId,
    after: { movedAt: getJapanDayRange(from).start, id: '', sequence: 0 },
    end: getJapanDayRange(to).end,
    rowCount: BATCH_SIZE,
  };
  return {
    fileName: `jikapay-${from}-${to}.csv`,
    columns: labels.columns,
    rows: generateRows(pool, query, labels),
  };
}
