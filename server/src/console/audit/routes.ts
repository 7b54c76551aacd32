import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { getText } from '../../sites/input.js';
import { loadRequestedPage } from '../../sites/paging.js';
import { renderPage } from '../../sites/rendering.js';
import { ACTION_LABELS, OUTCOME_LABELS } from './labels.js';
import { listAuditEntries } from './repository.js';

export function addAuditRoutes(router: Router, { pool }: Dependencies): void {
  router.get('/audit-log', async (request, response) => {
    const filter = {
      action: getText(request.query, 'action'),
      targetId: getText(request.query, 'targetId'),
      username: getText(request.query, 'username').trim(),
    };
    renderPage(response, 'auditLog', {
      filter,
      actionLabels: ACTION_LABELS,
      outcomeLabels: OUTCOME_LABELS,
      page: await loadRequestedPage(request, (pageRequest) =>
        listAuditEntries(pool, filter, pageRequest)
      ),
    });
  });
}
