import type { Router } from 'express';
import { loadPage } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import { getMerchant } from '../../http/caller.js';
import {
  getIdempotencyKey,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import type { Schemas } from '../../types/api.js';
import { submitCharge } from './chargeService.js';
import {
  finalizeMerchantSubmission,
  getMerchantPayment,
} from './merchantPaymentService.js';
import { refundPayment } from './refundService.js';
import { listMerchantPayments, type MerchantPayment } from './repository.js';

function serializePayment(
  payment: MerchantPayment
): Schemas['MerchantPayment'] {
  return {
    id: payment.id,
    transactionNumber: payment.transactionNumber,
    mode: payment.mode,
    status: payment.status,
    refundStatus: payment.refundStatus,
    amountYen: payment.amountYen,
    createdAt: payment.createdAt.toISOString(),
    completedAt: payment.completedAt?.toISOString() ?? null,
  };
}

export function addMerchantRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.post(
    '/merchant/charges',
    async (
      request: ApiRequest<'createCharge'>,
      response: ApiResponse<'createCharge'>
    ) => {
      const { payment, isReplay } = await submitCharge(
        dependencies,
        getMerchant(request),
        getIdempotencyKey(request),
        request.body
      );
      response.status(isReplay ? 200 : 201).json(serializePayment(payment));
    }
  );

  router.post(
    '/merchant/submissions/:idempotencyKey/finalize',
    async (
      request: ApiRequest<'finalizeMerchantSubmission'>,
      response: ApiResponse<'finalizeMerchantSubmission'>
    ) => {
      const payment = await finalizeMerchantSubmission(
        dependencies,
        getMerchant(request).id,
        request.params.idempotencyKey
      );
      response.json(serializePayment(payment));
    }
  );

  router.get(
    '/merchant/payments',
    async (
      request: ApiRequest<'listMerchantPayments'>,
      response: ApiResponse<'listMerchantPayments'>
    ) => {
      const page = await loadPage(request.query, (pageRequest) =>
        listMerchantPayments(
          dependencies.pool,
          getMerchant(request).id,
          pageRequest
        )
      );
      response.json({ ...page, items: page.items.map(serializePayment) });
    }
  );

  router.get(
    '/merchant/payments/:id',
    async (
      request: ApiRequest<'getMerchantPayment'>,
      response: ApiResponse<'getMerchantPayment'>
    ) => {
      const payment = await getMerchantPayment(
        dependencies,
        getMerchant(request).id,
        request.params.id
      );
      response.json(serializePayment(payment));
    }
  );

  router.post(
    '/merchant/payments/:id/refund',
    async (
      request: ApiRequest<'refundPayment'>,
      response: ApiResponse<'refundPayment'>
    ) => {
      const { payment, isReplay } = await refundPayment(
        dependencies,
        {
          type: 'merchant',
          merchantId: getMerchant(request).id,
          idempotencyKey: getIdempotencyKey(request),
        },
        request.params.id
      );
      response.status(isReplay ? 200 : 201).json(serializePayment(payment));
    }
  );
}
