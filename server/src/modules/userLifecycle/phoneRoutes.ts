import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { serializeUser } from '../auth/serializer.js';
import { changePhone, startPhoneVerification } from './phoneService.js';

export function addPhoneRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.post(
    '/me/phone-verifications',
    async (
      request: ApiRequest<'startPhoneVerification'>,
      response: ApiResponse<'startPhoneVerification'>
    ) => {
      response.json(
        await startPhoneVerification(
          dependencies,
          getSession(request),
          request.body.phone
        )
      );
    }
  );

  router.put(
    '/me/phone',
    async (
      request: ApiRequest<'changePhone'>,
      response: ApiResponse<'changePhone'>
    ) => {
      const user = await changePhone(
        dependencies,
        getSession(request),
        request.body
      );
      response.json(serializeUser(user));
    }
  );
}
