import type { Request, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { getText } from '../../sites/input.js';
import { loadRequestedPage } from '../../sites/paging.js';
import { renderPage } from '../../sites/rendering.js';
import { getJapanDayRange, isCalendarDate } from '../../time.js';
import { ACTION_LABELS, OUTCOME_LABELS } from './labels.js';
import { listAuditEntries } from './listRepository.js';

const EARLIEST_DATE = '2000-01-01';
const LATEST_DATE = '2999-12-31';

/** Returns an empty string unless the query parameter is a date in range. */
function getDate(request: Request, name: string): string {
  const date = getText(request.query, name);
  return isCalendarDate(date) && date >= EARLIEST_DATE && date <= LATEST_DATE
    ? date
    : '';
}

export function addAuditRoutes(router: Router, { pool }: Dependencies): void {
  router.get('/audit-log', async (request, response) => {
    const filter = {
      action: getText(request.query, 'action'),
      targetId: getText(request.query, 'targetId'),
      username: getText(request.query, 'username').trim(),
      from: getDate(request, 'from'),
      to: getDate(request, 'to'),
    };
    const timeRange = {
      start: getJapanDayRange(filter.from || EARLIEST_DATE).start,
      end: getJapanDayRange(filter.to || LATEST_DATE).end,
    };
    renderPage(response, 'auditLog', {
      filter,
      actionLabels: ACTION_LABELS,
      outcomeLabels: OUTCOME_LABELS,
      page: await loadRequestedPage(request, (pageRequest) =>
        listAuditEntries(pool, { ...filter, timeRange }, pageRequest)
      ),
    });
  });
}
