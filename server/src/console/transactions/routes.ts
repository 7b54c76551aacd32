import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  approveHold,
  failHold,
} from '../../modules/transactions/holdService.js';
import { renderPage } from '../../sites/rendering.js';
import type { Transaction } from '../../types/transaction.js';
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

function getApprovalFlashType(transaction: Transaction | undefined): FlashType {
  if (!transaction) {
    return 'unchanged';
  }
  return transaction.status === 'failed'
    ? 'holdApprovalFailed'
    : 'holdApproved';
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
    const transaction = await runAuditedAction(
      dependencies,
      getActor(request),
      {
        action: 'approveHold',
        targetId: id,
        execute: () => approveHold(dependencies, id),
      }
    );
    redirectWithFlash(
      response,
      `/transactions/${id}`,
      getApprovalFlashType(transaction)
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
