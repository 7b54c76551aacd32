import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { getSession } from '../../http/caller.js';
import { getClientNetwork } from '../../http/clientNetwork.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { serializeUser } from './serializer.js';
import {
  createPin,
  signOut,
  startSmsVerification,
  verifySignInPin,
  verifySmsCode,
} from './signInService.js';

export function addAuthRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.post(
    '/auth/sms/start',
    async (
      request: ApiRequest<'startSmsVerification'>,
      response: ApiResponse<'startSmsVerification'>
    ) => {
      response.json(
        await startSmsVerification(
          dependencies,
          request.body,
          getClientNetwork(request)
        )
      );
    }
  );

  router.post(
    '/auth/sms/verify',
    async (
      request: ApiRequest<'verifySmsCode'>,
      response: ApiResponse<'verifySmsCode'>
    ) => {
      response.json(await verifySmsCode(dependencies, request.body));
    }
  );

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
}
