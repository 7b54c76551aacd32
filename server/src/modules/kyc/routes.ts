import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { lookUpAddress } from './postalCode.js';
import { findLatestSignUpCase } from './repository.js';
import { serializeKycCase } from './serializer.js';
import { submitKycCase } from './service.js';
import { parseApplicant, type KycUpload } from './submission.js';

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
  router.get('/kyc', async (request, response: ApiResponse<'getKycCase'>) => {
    const kycCase = await findLatestSignUpCase(
      dependencies.pool,
      getSession(request).userId
    );
    response.json(serializeKycCase(kycCase));
  });

  router.post(
    '/kyc',
    async (
      request: ApiRequest<'submitKycCase'>,
      response: ApiResponse<'submitKycCase'>
    ) => {
      const kycCase = await submitKycCase(
        dependencies,
        getSession(request),
        getUpload(request)
      );
      response.status(201).json(serializeKycCase(kycCase));
    }
  );

  router.get(
    '/auth/postal-codes/resolve',
    (
      request: ApiRequest<'resolvePostalCode'>,
      response: ApiResponse<'resolvePostalCode'>
    ) => {
      response.json({ address: lookUpAddress(request.query.postalCode) });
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
