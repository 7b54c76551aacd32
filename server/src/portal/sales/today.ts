import { loadPage, type Page } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import {
  getSalesTotals,
  listSalesEntries,
  type SalesEntry,
  type SalesFilter,
  type SalesTotals,
} from '../../modules/payments/salesRepository.js';
import { getJapanDayRange } from '../../time.js';
import { getPeriodName } from './periods.js';

interface TodaySummary {
  date: string;
  filter: SalesFilter;
  totals: SalesTotals;
  /** Changes with every new entry, including one that commits after a later entry. */
  version: string;
}

interface TodaySales extends TodaySummary {
  page: Page<SalesEntry>;
  latestPayment: SalesEntry | undefined;
}

export async function getTodaySummary(
  { pool, clock }: Dependencies,
  merchantId: string
): Promise<TodaySummary> {
  const date = getPeriodName('day', clock.now());
  const filter = { merchantId, range: getJapanDayRange(date) };
  const totals = await getSalesTotals(pool, filter);
  const version = `${merchantId}_${date}_${totals.paymentCount}_${totals.refundCount}`;
  return { date, filter, totals, version };
}

export async function loadTodayEntries(
  { pool }: Dependencies,
  summary: TodaySummary
): Promise<TodaySales> {
  const page = await loadPage({}, (pageRequest) =>
    listSalesEntries(pool, summary.filter, pageRequest)
  );
  const [latestPayment] = await listSalesEntries(
    pool,
    { ...summary.filter, type: 'payment' },
    { after: undefined, rowCount: 1 }
  );
  return { ...summary, page, latestPayment };
}
