import { loadPage, type Page } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import {
  getJapanMonthRange,
  toJapanTime,
  type Clock,
  type TimeRange,
} from '../../time.js';
import type { RequestQuery, Schemas } from '../../types/api.js';
import type { Transaction } from '../../types/transaction.js';
import {
  getIndexScan,
  listOrderedScans,
  type HistoryFilter,
} from './filter.js';
import { loadTransactions } from './loadTransactions.js';
import {
  listAccountTotals,
  listMonthlySums,
  listPageKeys,
} from './repository.js';

type TotalsQuery = RequestQuery<'listMonthlyTotals'>;

function getCurrentMonth(clock: Clock): string {
  return toJapanTime(clock.now()).format('YYYY-MM');
}

/** Returns the range of the `monthCount` months that end with `lastMonth`. */
function getMonthsRange(lastMonth: string, monthCount = 1): TimeRange {
  const firstMonth = toJapanTime(new Date(lastMonth))
    .subtract(monthCount - 1, 'month')
    .format('YYYY-MM');
  return {
    start: getJapanMonthRange(firstMonth).start,
    end: getJapanMonthRange(lastMonth).end,
  };
}

function createFilter(
  userId: string,
  { type, status, accountId, query, month, monthCount }: TotalsQuery
): HistoryFilter {
  return {
    userId,
    type,
    status,
    accountId,
    query,
    timeRange: month ? getMonthsRange(month, monthCount) : undefined,
  };
}

export async function getHistoryPage(
  { pool }: Dependencies,
  userId: string,
  query: RequestQuery<'listHistory'>
): Promise<Page<Transaction>> {
  const scans = listOrderedScans(createFilter(userId, query));
  const page = await loadPage(query, (pageRequest) =>
    listPageKeys(pool, scans, pageRequest)
  );
  const ids = page.items.map(({ id }) => id);
  const getTransaction = await loadTransactions(pool, ids);
  return { ...page, items: ids.map(getTransaction) };
}

export async function getMonthlyTotals(
  { pool, clock }: Dependencies,
  userId: string,
  query: TotalsQuery
): Promise<Schemas['MonthlyTotal'][]> {
  const defaultMonth = query.monthCount ? getCurrentMonth(clock) : undefined;
  const sums = await listMonthlySums(
    pool,
    getIndexScan(createFilter(userId, { month: defaultMonth, ...query }))
  );
  return sums.map(
    ({ month, payment, transfer, taxPayment, incomingTransfer }) => ({
      month,
      spentYen: payment + transfer + taxPayment,
      spentYenByType: { payment, transfer, taxPayment },
      receivedYen: incomingTransfer,
    })
  );
}

export async function getAccountTotals(
  { pool, clock }: Dependencies,
  userId: string
): Promise<Schemas['AccountTotals']> {
  const month = getCurrentMonth(clock);
  const filter = createFilter(userId, { month, status: 'completed' });
  return { month, items: await listAccountTotals(pool, getIndexScan(filter)) };
}
