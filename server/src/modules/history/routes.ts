import type { Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { sendCsv } from '../../http/csv.js';
import {
  toSinglePage,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { serializeTransaction } from '../transactions/serializer.js';
import { createHistoryExport } from './exportService.js';
import {
  getAccountTotals,
  getHistoryPage,
  getMonthlyTotals,
} from './service.js';

export function addHistoryRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.get(
    '/history',
    async (
      request: ApiRequest<'listHistory'>,
      response: ApiResponse<'listHistory'>
    ) => {
      const page = await getHistoryPage(
        dependencies,
        getSession(request).userId,
        request.query
      );
      response.json({ ...page, items: page.items.map(serializeTransaction) });
    }
  );

  router.get(
    '/history/monthly-totals',
    async (
      request: ApiRequest<'listMonthlyTotals'>,
      response: ApiResponse<'listMonthlyTotals'>
    ) => {
      const totals = await getMonthlyTotals(
        dependencies,
        getSession(request).userId,
        request.query
      );
      response.json(toSinglePage(totals));
    }
  );

  router.get(
    '/history/account-totals',
    async (
      request: ApiRequest<'getAccountTotals'>,
      response: ApiResponse<'getAccountTotals'>
    ) => {
      response.json(
        await getAccountTotals(dependencies, getSession(request).userId)
      );
    }
  );

  router.get(
    '/history/export',
    async (request: ApiRequest<'exportHistory'>, response: Response) => {
      const file = await createHistoryExport(
        dependencies,
        getSession(request).userId,
        request.query
      );
      await sendCsv(response, file);
    }
  );
}
