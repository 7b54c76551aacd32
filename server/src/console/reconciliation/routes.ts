import type { Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  listDiscrepancies,
  type Discrepancy,
} from '../../modules/reconciliation/discrepancyRepository.js';
import {
  adoptNetworkOutcome,
  getDiscrepancy,
  isAdoptable,
  resolveDiscrepancy,
} from '../../modules/reconciliation/discrepancyService.js';
import { listStatementDays } from '../../modules/reconciliation/statementRepository.js';
import { findTransaction } from '../../modules/transactions/repository.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { loadRequestedPage } from '../../sites/paging.js';
import { renderPage } from '../../sites/rendering.js';
import { toJapanTime } from '../../time.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';

const MONTH_PATTERN = /^2\d{3}-(0[1-9]|1[0-2])$/;

const DISCREPANCY_ACTIONS = [
  {
    path: '/discrepancies/:id/resolve',
    action: 'resolveDiscrepancy',
    applyAction: resolveDiscrepancy,
    successFlash: 'discrepancyResolved',
    failureFlash: 'unchanged',
  },
  {
    path: '/discrepancies/:id/adopt',
    action: 'adoptOutcome',
    applyAction: adoptNetworkOutcome,
    successFlash: 'outcomeAdopted',
    failureFlash: 'adoptionRefused',
  },
] as const;

export function addReconciliationRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool, clock } = dependencies;

  async function renderDiscrepancy(
    response: Response,
    discrepancy: Discrepancy,
    formData: object = {}
  ): Promise<void> {
    renderPage(response, 'discrepancy', {
      discrepancy,
      isAdoptable: isAdoptable(discrepancy),
      transaction: await findTransaction(pool, discrepancy.reference),
      input: {},
      fieldErrors: {},
      ...formData,
    });
  }

  router.get('/statements', async (request, response) => {
    const typedMonth = getText(request.query, 'month');
    const month = MONTH_PATTERN.test(typedMonth)
      ? typedMonth
      : toJapanTime(clock.now()).subtract(1, 'day').format('YYYY-MM');
    renderPage(response, 'statements', {
      month,
      days: await listStatementDays(pool, month),
    });
  });

  router.get('/discrepancies', async (request, response) => {
    const status = getText(request.query, 'status') || 'open';
    const page = await loadRequestedPage(request, (pageRequest) =>
      listDiscrepancies(pool, status, pageRequest)
    );
    renderPage(response, 'discrepancies', { status, page });
  });

  router.get('/discrepancies/:id', async (request, response) => {
    await renderDiscrepancy(
      response,
      await getDiscrepancy(pool, request.params.id)
    );
  });

  for (const {
    path,
    action,
    applyAction,
    successFlash,
    failureFlash,
  } of DISCREPANCY_ACTIONS) {
    router.post(path, async (request, response) => {
      const discrepancy = await getDiscrepancy(pool, request.params.id);
      const note = getText(request.body, 'note');
      try {
        const isClosed = await runAuditedAction(
          dependencies,
          getActor(request),
          {
            action,
            targetId: discrepancy.id,
            detail: note,
            execute: () => applyAction(dependencies, discrepancy, note),
          }
        );
        redirectWithFlash(
          response,
          `/discrepancies/${discrepancy.id}`,
          isClosed ? successFlash : failureFlash
        );
      } catch (error) {
        const formData = {
          refusedAction: action,
          input: { note },
          fieldErrors: toFieldErrors(error),
        };
        await renderDiscrepancy(response.status(400), discrepancy, formData);
      }
    });
  }
}
