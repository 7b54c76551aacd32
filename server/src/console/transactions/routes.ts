import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { GatewayError } from '../../gateways/httpClient.js';
import {
  approveHold,
  failHold,
} from '../../modules/transactions/holdService.js';
import { renderPage } from '../../sites/rendering.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash, type FlashType } from '../flash.js';
import { listUserTransactions } from '../users/service.js';
import {
  getAnnotatedTransaction,
  inquireTransaction,
  listHeldTransactions,
  listOverdueTransactions,
} from './service.js';

const RECENT_TRANSACTION_COUNT = 10;

/** Returns undefined if the transaction was not under review. */
async function attemptApproval(
  dependencies: Dependencies,
  transactionId: string
): Promise<FlashType | undefined> {
  try {
    const transaction = await approveHold(dependencies, transactionId);
    return (
      transaction &&
      (transaction.status === 'failed' ? 'holdApprovalFailed' : 'holdApproved')
    );
  } catch (error) {
    if (!(error instanceof GatewayError)) {
      throw error;
    }
    return 'payeeUnreachable';
  }
}

export function addTransactionRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.get('/transactions/held', async (_request, response) => {
    renderPage(response, 'heldTransactions', {
      transactions: await listHeldTransactions(dependencies),
    });
  });

  router.get('/transactions/overdue', async (_request, response) => {
    renderPage(response, 'overdueTransactions', {
      transactions: await listOverdueTransactions(dependencies),
    });
  });

  router.get('/transactions/:id', async (request, response) => {
    const transaction = await getAnnotatedTransaction(
      dependencies,
      request.params.id
    );
    renderPage(response, 'transaction', {
      transaction,
      recentTransactions: await listUserTransactions(
        dependencies,
        transaction.userId,
        {
          after: undefined,
          rowCount: RECENT_TRANSACTION_COUNT,
        }
      ),
    });
  });

  router.post('/transactions/:id/approve', async (request, response) => {
    const { id } = request.params;
    const flashType = await runAuditedAction(dependencies, getActor(request), {
      action: 'approveHold',
      targetId: id,
      execute: () => attemptApproval(dependencies, id),
      isRefused: (result) => result !== undefined && result !== 'holdApproved',
    });
    redirectWithFlash(
      response,
      `/transactions/${id}`,
      flashType ?? 'unchanged'
    );
  });

  router.post('/transactions/:id/decline', async (request, response) => {
    const { id } = request.params;
    const transaction = await runAuditedAction(
      dependencies,
      getActor(request),
      {
        action: 'declineHold',
        targetId: id,
        execute: () => failHold(dependencies, id, 'REVIEW_DECLINED'),
      }
    );
    redirectWithFlash(
      response,
      `/transactions/${id}`,
      transaction ? 'holdDeclined' : 'unchanged'
    );
  });

  router.post('/transactions/:id/inquire', async (request, response) => {
    const { id } = await getAnnotatedTransaction(
      dependencies,
      request.params.id
    );
    const isResolved = await runAuditedAction(dependencies, getActor(request), {
      action: 'inquireTransaction',
      targetId: id,
      execute: () => inquireTransaction(dependencies, id),
    });
    redirectWithFlash(
      response,
      `/transactions/${id}`,
      isResolved ? 'inquiryResolved' : 'inquiryPending'
    );
  });
}
