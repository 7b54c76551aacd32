import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { getClientNetwork } from '../../http/clientNetwork.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { startSmsVerification, verifySmsCode } from './signInService.js';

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
}
