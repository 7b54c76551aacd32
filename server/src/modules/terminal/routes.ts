import type { IncomingMessage } from 'node:http';
import type { Router } from 'express';
import { loadPage } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import {
  getIdempotencyKey,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import type { Schemas } from '../../types/api.js';
import {
  listMerchantPayments,
  type MerchantPayment,
} from '../payments/merchantPaymentRepository.js';
import { getMerchantPayment } from '../payments/merchantPaymentService.js';
import { refundPayment } from '../payments/refundService.js';
import type { MerchantCaller } from '../transactions/pipeline.js';
import { submitCharge } from './chargeService.js';
import { finalizeMerchantSubmission } from './finalizationService.js';
import { getRequestMerchant } from './requestMerchant.js';

/** Summarizes the refunds for a terminal that refunds only in full. */
function getRefundStatus({
  status,
  refunds,
}: MerchantPayment): Schemas['MerchantPayment']['refundStatus'] {
  if (status === 'refunded') {
    return 'completed';
  }
  const pendingRefund = refunds.find((refund) => refund.status === 'pending');
  return (pendingRefund ?? refunds.at(-1))?.status ?? 'none';
}

function serializePayment(
  payment: MerchantPayment
): Schemas['MerchantPayment'] {
  return {
    id: payment.id,
    transactionNumber: payment.transactionNumber,
    mode: payment.mode,
    status: payment.status,
    amountYen: payment.amountYen,
    refundedYen: payment.refundedYen,
    refundStatus: getRefundStatus(payment),
    refunds: payment.refunds,
    createdAt: payment.createdAt.toISOString(),
    completedAt: payment.completedAt?.toISOString() ?? null,
  };
}

function getCaller(request: IncomingMessage): MerchantCaller {
  return {
    type: 'merchant',
    merchantId: getRequestMerchant(request).id,
    idempotencyKey: getIdempotencyKey(request),
    signal: request.admissionSignal,
  };
}

export function addTerminalRoutes(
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
        getCaller(request),
        getRequestMerchant(request),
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
        getRequestMerchant(request).id,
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
          getRequestMerchant(request).id,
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
        getRequestMerchant(request).id,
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
        getCaller(request),
        request.params.id,
        request.body?.amountYen
      );
      response.status(isReplay ? 200 : 201).json(serializePayment(payment));
    }
  );
}
