import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { updateDailyLimits } from './changeService.js';
import { getDailyLimits } from './service.js';

export function addDailyLimitRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool, clock } = dependencies;

  router.get(
    '/me/limits',
    async (request, response: ApiResponse<'getDailyLimits'>) => {
      const { userId } = getSession(request);
      response.json(await getDailyLimits(pool, userId, clock.now()));
    }
  );

  router.put(
    '/me/limits',
    async (
      request: ApiRequest<'updateDailyLimits'>,
      response: ApiResponse<'updateDailyLimits'>
    ) => {
      response.json(
        await updateDailyLimits(dependencies, getSession(request), request.body)
      );
    }
  );
}
