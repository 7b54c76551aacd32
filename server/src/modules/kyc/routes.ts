import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  toSinglePage,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { issueChallenge } from './cardService.js';
import { findDeclaration } from './declarationRepository.js';
import { listOfferedMethods } from './methods.js';
import { lookUpAddress } from './postalCode.js';
import { findLatestCase } from './repository.js';
import { serializeDeclaration, serializeKycCase } from './serializer.js';
import { submitSignUpCard, submitSignUpCase } from './signUpService.js';
import {
  parseApplicant,
  parseApplicantKana,
  preparePhotoSubmission,
  type KycUpload,
} from './submission.js';

export function getUpload({
  body,
  files,
}: Pick<ApiRequest<'submitKycCase'>, 'body' | 'files'>): KycUpload {
  const fileList = Array.isArray(files) ? files : [];
  return {
    fields: body,
    files: Object.fromEntries(
      fileList.map((file) => [file.fieldname, file.buffer])
    ),
  };
}

export function addKycRoutes(router: Router, dependencies: Dependencies): void {
  router.get(
    '/auth/kyc-methods',
    (_request, response: ApiResponse<'listKycMethods'>) => {
      response.json(toSinglePage(listOfferedMethods(dependencies)));
    }
  );

  router.get('/kyc', async (request, response: ApiResponse<'getKycCase'>) => {
    const { userId } = getSession(request);
    const kycCase = await findLatestCase(dependencies.pool, userId, 'signUp');
    const declaration = await findDeclaration(dependencies.pool, userId);
    response.json({
      ...serializeKycCase(kycCase),
      declaration: declaration && serializeDeclaration(declaration),
    });
  });

  router.post(
    '/kyc',
    async (
      request: ApiRequest<'submitKycCase'>,
      response: ApiResponse<'submitKycCase'>
    ) => {
      const session = getSession(request);
      const kycCase = await submitSignUpCase(dependencies, session, {
        submission: await preparePhotoSubmission(
          dependencies,
          session,
          getUpload(request)
        ),
        replacesPendingCase: request.query.replacesPendingCase,
      });
      response.status(201).json(serializeKycCase(kycCase));
    }
  );

  router.post(
    '/kyc/challenges',
    async (
      request: ApiRequest<'issueCardChallenge'>,
      response: ApiResponse<'issueCardChallenge'>
    ) => {
      const challenge = await issueChallenge(
        dependencies,
        getSession(request),
        request.query.purpose ?? 'signUp'
      );
      response.status(201).json(challenge);
    }
  );

  router.post(
    '/kyc/card-verifications',
    async (
      request: ApiRequest<'submitCardVerification'>,
      response: ApiResponse<'submitCardVerification'>
    ) => {
      const kycCase = await submitSignUpCard(
        dependencies,
        getSession(request),
        request.body
      );
      response.status(201).json(serializeKycCase(kycCase));
    }
  );

  router.post(
    '/kyc/kana-names/normalize',
    (
      request: ApiRequest<'normalizeKanaName'>,
      response: ApiResponse<'normalizeKanaName'>
    ) => {
      response.json({
        fullNameKana: parseApplicantKana(request.body.fullNameKana),
      });
    }
  );

  router.get(
    '/auth/postal-codes/resolve',
    (
      request: ApiRequest<'resolvePostalCode'>,
      response: ApiResponse<'resolvePostalCode'>
    ) => {
      response.json(lookUpAddress(request.query.postalCode));
    }
  );

  router.post(
    '/auth/applicants/normalize',
    (
      request: ApiRequest<'normalizeApplicant'>,
      response: ApiResponse<'normalizeApplicant'>
    ) => {
      response.json(parseApplicant(request.body, dependencies.clock.now()));
    }
  );
}
