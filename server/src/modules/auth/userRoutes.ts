import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { getUser } from '../users/repository.js';
import { getSession } from './requestSession.js';
import { serializeUser } from './serializer.js';
import {
  changeLanguage,
  changePin,
  disableBiometrics,
  enrollBiometrics,
  verifyPin,
} from './settingsService.js';

export function addUserRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.get('/me', async (request, response: ApiResponse<'getUser'>) => {
    const user = await getUser(dependencies.pool, getSession(request).userId);
    response.json(serializeUser(user));
  });

  router.patch(
    '/me',
    async (
      request: ApiRequest<'updateUser'>,
      response: ApiResponse<'updateUser'>
    ) => {
      const user = await changeLanguage(
        dependencies,
        getSession(request),
        request.body.language
      );
      response.json(serializeUser(user));
    }
  );

  router.put('/me/pin', async (request: ApiRequest<'changePin'>, response) => {
    await changePin(dependencies, getSession(request), request.body);
    response.sendStatus(204);
  });

  router.post(
    '/me/pin/verify',
    async (request: ApiRequest<'verifyPin'>, response) => {
      await verifyPin(dependencies, getSession(request), request.body.pin);
      response.sendStatus(204);
    }
  );

  router.post(
    '/me/biometrics',
    async (
      request: ApiRequest<'enrollBiometrics'>,
      response: ApiResponse<'enrollBiometrics'>
    ) => {
      const biometricSecret = await enrollBiometrics(
        dependencies,
        getSession(request),
        request.body.pin
      );
      response.status(201).json({ biometricSecret });
    }
  );

  router.delete('/me/biometrics', async (request, response) => {
    await disableBiometrics(dependencies, getSession(request));
    response.sendStatus(204);
  });
}
