import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import {
  toSinglePage,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { createSubmissionHandler } from '../transactions/routes.js';
import { findLastTaxAccountId } from './repository.js';
import { deleteSavedSlip } from './savedSlipRepository.js';
import { listSavedSlips, saveSlip } from './savedSlipService.js';
import { searchSlips } from './searchService.js';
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

  router.get(
    '/tax-slips/search',
    async (
      request: ApiRequest<'searchTaxSlips'>,
      response: ApiResponse<'searchTaxSlips'>
    ) => {
      const { userId } = getSession(request);
      response.json(
        toSinglePage(await searchSlips(dependencies, userId, request.query))
      );
    }
  );

  router.get(
    '/tax-slips',
    async (request, response: ApiResponse<'listSavedTaxSlips'>) => {
      const { userId } = getSession(request);
      response.json({
        ...toSinglePage(await listSavedSlips(dependencies, userId)),
        lastUsedAccountId:
          (await findLastTaxAccountId(dependencies.pool, userId)) ?? null,
      });
    }
  );

  router.post(
    '/tax-slips',
    async (
      request: ApiRequest<'saveTaxSlip'>,
      response: ApiResponse<'saveTaxSlip'>
    ) => {
      const { qrPayload } = request.body;
      response
        .status(201)
        .json(await saveSlip(dependencies, getSession(request), qrPayload));
    }
  );

  router.delete(
    '/tax-slips/:id',
    async (request: ApiRequest<'deleteSavedTaxSlip'>, response) => {
      const { userId } = getSession(request);
      const slipId = request.params.id;
      if (!(await deleteSavedSlip(dependencies.pool, userId, slipId))) {
        throw createNotFoundError('Saved tax slip', slipId);
      }
      response.sendStatus(204);
    }
  );
}
