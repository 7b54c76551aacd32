import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { serializeUser } from '../auth/serializer.js';
import { getUpload } from '../kyc/routes.js';
import {
  completePinReset,
  getPinReset,
  restartSignUp,
  submitPinReset,
} from './pinResetService.js';

export function addPinResetRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.get(
    '/auth/pin-reset',
    async (request, response: ApiResponse<'getPinReset'>) => {
      response.json(await getPinReset(dependencies.pool, getSession(request)));
    }
  );

  router.post(
    '/auth/pin-reset',
    async (
      request: ApiRequest<'submitPinReset'>,
      response: ApiResponse<'submitPinReset'>
    ) => {
      const pinReset = await submitPinReset(
        dependencies,
        getSession(request),
        getUpload(request)
      );
      response.status(201).json(pinReset);
    }
  );

  router.post(
    '/auth/pin-reset/complete',
    async (
      request: ApiRequest<'completePinReset'>,
      response: ApiResponse<'completePinReset'>
    ) => {
      const user = await completePinReset(
        dependencies,
        getSession(request),
        request.body.pin
      );
      response.json(serializeUser(user));
    }
  );

  router.post(
    '/auth/restart',
    async (request, response: ApiResponse<'restartSignUp'>) => {
      response.json(await restartSignUp(dependencies, getSession(request)));
    }
  );
}
