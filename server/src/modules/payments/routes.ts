import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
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
}
