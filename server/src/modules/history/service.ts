import { loadPage, type Page } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import { getJapanMonthRange } from '../../time.js';
import type { RequestQuery, Schemas } from '../../types/api.js';
import type { Transaction } from '../../types/transaction.js';
import { listTransactions } from '../transactions/repository.js';
import {
  getPageConditions,
  listMonthlyTotals,
  type HistoryFilter,
} from './repository.js';

type HistoryQuery = RequestQuery<'listHistory'>;

function createFilter(
  userId: string,
  { type, status, accountId, month }: HistoryQuery
): HistoryFilter {
  return {
    userId,
    type,
    status,
    accountId,
    timeRange: month ? getJapanMonthRange(month) : undefined,
  };
}

export function getHistoryPage(
  { pool }: Dependencies,
  userId: string,
  query: HistoryQuery
): Promise<Page<Transaction>> {
  const filter = createFilter(userId, query);
  return loadPage(query, (pageRequest) =>
    listTransactions(pool, getPageConditions(filter, pageRequest), pageRequest)
  );
}

export function getMonthlyTotals(
  { pool }: Dependencies,
  userId: string,
  query: HistoryQuery
): Promise<Schemas['MonthlyTotal'][]> {
  return listMonthlyTotals(pool, createFilter(userId, query));
}
