import type { Request, Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  getSalesTotals,
  listDailyTotals,
  listSalesEntries,
} from '../../modules/payments/salesRepository.js';
import { getText } from '../../sites/input.js';
import { loadRequestedPage } from '../../sites/paging.js';
import { renderPage } from '../../sites/rendering.js';
import { getPortalSession } from '../authentication.js';
import { sendSalesCsv } from './csv.js';
import { getPeriodName, parsePeriod, type PeriodUnit } from './periods.js';
import { getTodaySummary, loadTodayEntries } from './today.js';

export function addSalesRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool, clock } = dependencies;

  function sendPeriodCsv(
    unit: PeriodUnit,
    request: Request<{ name: string }>,
    response: Response
  ): Promise<void> {
    const { name } = request.params;
    const { merchantId } = getPortalSession(request);
    const { range } = parsePeriod(unit, name, clock.now());
    return sendSalesCsv(pool, response, { merchantId, range }, name);
  }

  router.get('/', async (request, response) => {
    const { merchantId } = getPortalSession(request);
    const summary = await getTodaySummary(dependencies, merchantId);
    const today = await loadTodayEntries(dependencies, summary);
    renderPage(response, 'today', { today });
  });

  router.get('/live', async (request, response) => {
    const { merchantId } = getPortalSession(request);
    const summary = await getTodaySummary(dependencies, merchantId);
    if (summary.version === getText(request.query, 'version')) {
      response.status(204).end();
      return;
    }
    const today = await loadTodayEntries(dependencies, summary);
    renderPage(response, 'live', { today });
  });

  router.get('/months{/:name}', async (request, response) => {
    const { merchantId } = getPortalSession(request);
    const name = request.params.name ?? getPeriodName('month', clock.now());
    const period = parsePeriod('month', name, clock.now());
    const filter = { merchantId, range: period.range };
    renderPage(response, 'month', {
      ...period,
      totals: await getSalesTotals(pool, filter),
      days: await listDailyTotals(pool, filter),
    });
  });

  router.get('/days/:name', async (request, response) => {
    const { merchantId } = getPortalSession(request);
    const period = parsePeriod('day', request.params.name, clock.now());
    const filter = { merchantId, range: period.range };
    renderPage(response, 'day', {
      ...period,
      date: request.params.name,
      totals: await getSalesTotals(pool, filter),
      page: await loadRequestedPage(request, (pageRequest) =>
        listSalesEntries(pool, filter, pageRequest)
      ),
    });
  });

  router.get('/months/:name/sales.csv', (request, response) =>
    sendPeriodCsv('month', request, response)
  );

  router.get('/days/:name/sales.csv', (request, response) =>
    sendPeriodCsv('day', request, response)
  );
}
