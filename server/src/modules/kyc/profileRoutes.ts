import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { prepareCardSubmission } from './cardService.js';
import { changeDeclaration } from './declarationService.js';
import {
  getDeviceVerification,
  verifyDevice,
} from './deviceVerificationService.js';
import { getProfile, submitProfileChange } from './profileService.js';
import { getUpload } from './routes.js';
import { serializeDeclaration } from './serializer.js';
import { preparePhotoSubmission } from './submission.js';

export function addProfileRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool } = dependencies;

  router.get(
    '/me/profile',
    async (request, response: ApiResponse<'getProfile'>) => {
      response.json(await getProfile(pool, getSession(request).userId));
    }
  );

  router.post(
    '/me/profile/cases',
    async (
      request: ApiRequest<'submitProfilePhotos'>,
      response: ApiResponse<'submitProfilePhotos'>
    ) => {
      const session = getSession(request);
      const profile = await submitProfileChange(dependencies, session, {
        submission: await preparePhotoSubmission(
          dependencies,
          session,
          getUpload(request)
        ),
        pin: request.body.pin,
      });
      response.status(201).json(profile);
    }
  );

  router.post(
    '/me/profile/card-verifications',
    async (
      request: ApiRequest<'submitProfileCard'>,
      response: ApiResponse<'submitProfileCard'>
    ) => {
      const session = getSession(request);
      const profile = await submitProfileChange(dependencies, session, {
        submission: await prepareCardSubmission(dependencies, session, {
          ...request.body,
          purpose: 'profileChange',
        }),
        pin: request.body.pin,
      });
      response.status(201).json(profile);
    }
  );

  router.put(
    '/me/declaration',
    async (
      request: ApiRequest<'changeDeclaration'>,
      response: ApiResponse<'changeDeclaration'>
    ) => {
      const declaration = await changeDeclaration(
        dependencies,
        getSession(request),
        request.body
      );
      response.json(serializeDeclaration(declaration));
    }
  );

  router.get(
    '/me/device-verification',
    async (request, response: ApiResponse<'getDeviceVerification'>) => {
      response.json(await getDeviceVerification(pool, getSession(request)));
    }
  );

  router.post(
    '/me/device-verification',
    async (
      request: ApiRequest<'verifyDevice'>,
      response: ApiResponse<'verifyDevice'>
    ) => {
      const reviewState = await verifyDevice(
        dependencies,
        getSession(request),
        request.body
      );
      response.status(201).json(reviewState);
    }
  );
}
