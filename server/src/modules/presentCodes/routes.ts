import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import {
  cancelPresentCode,
  createPresentCode,
  replacePresentCode,
} from './service.js';

export function addPresentCodeRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.post(
    '/present-codes',
    async (
      request: ApiRequest<'createPresentCode'>,
      response: ApiResponse<'createPresentCode'>
    ) => {
      const code = await createPresentCode(
        dependencies,
        getSession(request),
        request.body
      );
      response.status(201).json(code);
    }
  );

  router.post(
    '/present-codes/:id/replace',
    async (
      request: ApiRequest<'replacePresentCode'>,
      response: ApiResponse<'replacePresentCode'>
    ) => {
      const code = await replacePresentCode(
        dependencies,
        getSession(request),
        request.params.id,
        request.body.accountId
      );
      response.status(201).json(code);
    }
  );

  router.delete(
    '/present-codes/:id',
    async (request: ApiRequest<'cancelPresentCode'>, response) => {
      await cancelPresentCode(
        dependencies,
        getSession(request),
        request.params.id
      );
      response.sendStatus(204);
    }
  );
}
