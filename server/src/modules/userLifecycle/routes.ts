import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { serializeUser } from '../auth/serializer.js';
import { deleteUser } from './deletionService.js';
import { createPin, signOut, verifySignInPin } from './signInService.js';

export function addUserLifecycleRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.post(
    '/auth/pin',
    async (
      request: ApiRequest<'createPin'>,
      response: ApiResponse<'createPin'>
    ) => {
      const user = await createPin(
        dependencies,
        getSession(request),
        request.body.pin
      );
      response.json(serializeUser(user));
    }
  );

  router.post(
    '/auth/pin/verify',
    async (
      request: ApiRequest<'verifySignInPin'>,
      response: ApiResponse<'verifySignInPin'>
    ) => {
      const user = await verifySignInPin(
        dependencies,
        getSession(request),
        request.body.pin
      );
      response.json(serializeUser(user));
    }
  );

  router.post('/auth/sign-out', async (request, response) => {
    await signOut(dependencies, getSession(request));
    response.sendStatus(204);
  });

  router.post(
    '/me/deletion',
    async (request: ApiRequest<'deleteUser'>, response) => {
      await deleteUser(dependencies, getSession(request), request.body.pin);
      response.sendStatus(204);
    }
  );
}
