import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { createSubmissionHandler } from '../transactions/routes.js';
import { getPresentCodeStatus } from './presentCodeStatus.js';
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
    '/present-codes/:id',
    async (
      request: ApiRequest<'getPresentCodeStatus'>,
      response: ApiResponse<'getPresentCodeStatus'>
    ) => {
      const { userId } = getSession(request);
      response.json(
        await getPresentCodeStatus(dependencies, userId, request.params.id)
      );
    }
  );
}
