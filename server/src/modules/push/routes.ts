import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { createAbortSignal } from '../../http/abortSignal.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { SECOND_MS } from '../../time.js';
import { getSession } from '../auth/requestSession.js';
import { pollEvents, registerDeviceToken } from './service.js';

export function addPushRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.get(
    '/events',
    async (
      request: ApiRequest<'listEvents'>,
      response: ApiResponse<'listEvents'>
    ) => {
      const { cursor, waitSeconds = 0 } = request.query;
      const waitSignal = createAbortSignal(response, waitSeconds * SECOND_MS);
      response.json(
        await pollEvents(dependencies, getSession(request), cursor, waitSignal)
      );
    }
  );

  router.put(
    '/me/device-token',
    async (request: ApiRequest<'registerDeviceToken'>, response) => {
      await registerDeviceToken(
        dependencies,
        getSession(request),
        request.body
      );
      response.sendStatus(204);
    }
  );
}
