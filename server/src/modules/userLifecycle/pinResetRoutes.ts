import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { serializeUser } from '../auth/serializer.js';
import { issueChallenge } from '../kyc/cardService.js';
import { getUpload } from '../kyc/routes.js';
import { preparePhotoSubmission } from '../kyc/submission.js';
import {
  completePinReset,
  restartSignUp,
} from './pinResetCompletionService.js';
import {
  getPinReset,
  submitPinReset,
  submitPinResetCard,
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
      const session = getSession(request);
      const pinReset = await submitPinReset(dependencies, session, {
        submission: await preparePhotoSubmission(
          dependencies,
          session,
          getUpload(request)
        ),
        replacesPendingCase: request.query.replacesPendingCase,
      });
      response.status(201).json(pinReset);
    }
  );

  router.post(
    '/auth/pin-reset/challenges',
    async (request, response: ApiResponse<'issuePinResetChallenge'>) => {
      const challenge = await issueChallenge(
        dependencies,
        getSession(request),
        'pinReset'
      );
      response.status(201).json(challenge);
    }
  );

  router.post(
    '/auth/pin-reset/card-verifications',
    async (
      request: ApiRequest<'submitPinResetCard'>,
      response: ApiResponse<'submitPinResetCard'>
    ) => {
      const pinReset = await submitPinResetCard(
        dependencies,
        getSession(request),
        request.body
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
