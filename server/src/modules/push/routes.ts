import type { ServerResponse } from 'node:http';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { getSession } from '../../http/caller.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { SECOND_MS } from '../../time.js';
import { pollEvents, registerDeviceToken } from './service.js';

/** Aborts after `timeoutMs`, or when the client disconnects. */
function createWaitSignal(
  response: ServerResponse,
  timeoutMs: number
): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  response.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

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
      const waitSignal = createWaitSignal(response, waitSeconds * SECOND_MS);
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
