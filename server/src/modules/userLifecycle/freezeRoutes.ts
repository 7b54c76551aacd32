import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { getClientNetwork } from '../../http/clientNetwork.js';
import type { ApiRequest } from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { freezeSessionUser, freezeUserByCredentials } from './freezeService.js';

export function addFreezeRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.post('/me/freeze', async (request, response) => {
    await freezeSessionUser(dependencies, getSession(request));
    response.sendStatus(204);
  });

  router.post(
    '/auth/freezes',
    async (request: ApiRequest<'freezeUserByCredentials'>, response) => {
      await freezeUserByCredentials(
        dependencies,
        request.body,
        getClientNetwork(request)
      );
      response.sendStatus(204);
    }
  );
}
