import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { resolveMerchantQrCode } from '../merchants/service.js';
import { createSubmissionHandler } from '../transactions/routes.js';
import { submitPayment } from './service.js';

export function addPaymentRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.post(
    '/payments',
    createSubmissionHandler(dependencies, submitPayment)
  );

  router.get(
    '/merchants/resolve',
    async (
      request: ApiRequest<'resolveMerchant'>,
      response: ApiResponse<'resolveMerchant'>
    ) => {
      const { merchant, amountYen } = await resolveMerchantQrCode(
        dependencies,
        request.query.qrPayload
      );
      response.json({
        merchantCode: merchant.merchantCode,
        storeName: merchant.storeName,
        amountYen,
      });
    }
  );
}
