import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { createSubmissionHandler } from '../transactions/routes.js';
import { resolveTaxSlip, submitTaxPayment } from './service.js';

export function addTaxRoutes(router: Router, dependencies: Dependencies): void {
  router.post(
    '/tax-payments',
    createSubmissionHandler(dependencies, submitTaxPayment)
  );

  router.get(
    '/tax-slips/resolve',
    async (
      request: ApiRequest<'resolveTaxSlip'>,
      response: ApiResponse<'resolveTaxSlip'>
    ) => {
      response.json(
        await resolveTaxSlip(dependencies, request.query.qrPayload)
      );
    }
  );
}
