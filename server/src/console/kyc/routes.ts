import type { Request, Response, Router } from 'express';
import { decryptData } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import {
  findKycCase,
  findLatestSignUpCase,
  listPendingKycCases,
} from '../../modules/kyc/repository.js';
import {
  decideKycCase,
  type KycDecision,
} from '../../modules/kyc/reviewService.js';
import { getImageKinds } from '../../modules/kyc/submission.js';
import { getUser } from '../../modules/users/repository.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { renderPage } from '../../sites/rendering.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';
import { REJECT_REASONS } from './rejectReasons.js';
import { findKycImage } from './repository.js';

/** The data of `kycCase.eta`. */
async function loadCaseData(
  { pool }: Dependencies,
  caseId: string
): Promise<object> {
  const kycCase = await findKycCase(pool, caseId);
  if (!kycCase) {
    throw createNotFoundError('Identity case', caseId);
  }
  return {
    kycCase,
    user: await getUser(pool, kycCase.userId),
    // Only an approved user can submit a PIN reset, so the latest sign-up case is the approved one.
    approvedCase:
      kycCase.purpose === 'pinReset'
        ? await findLatestSignUpCase(pool, kycCase.userId)
        : undefined,
    getImageKinds,
    rejectReasons: REJECT_REASONS,
    reason: '',
    fieldErrors: {},
  };
}

export function addKycRoutes(router: Router, dependencies: Dependencies): void {
  const { pool, config } = dependencies;

  async function submitDecision(
    request: Request<{ id: string }>,
    response: Response,
    decision: KycDecision
  ): Promise<void> {
    const { id } = request.params;
    const isApproval = decision.status === 'approved';
    const isDecided = await runAuditedAction(dependencies, getActor(request), {
      action: isApproval ? 'approveKycCase' : 'rejectKycCase',
      targetId: id,
      detail: isApproval ? undefined : decision.reason,
      execute: () => decideKycCase(dependencies, id, decision),
    });
    if (isDecided) {
      redirectWithFlash(
        response,
        '/kyc-cases',
        isApproval ? 'kycApproved' : 'kycRejected'
      );
    } else {
      redirectWithFlash(response, `/kyc-cases/${id}`, 'unchanged');
    }
  }

  router.get('/kyc-cases', async (_request, response) => {
    renderPage(response, 'kycQueue', {
      kycCases: await listPendingKycCases(pool),
    });
  });

  router.get('/kyc-cases/:id', async (request, response) => {
    renderPage(
      response,
      'kycCase',
      await loadCaseData(dependencies, request.params.id)
    );
  });

  router.get('/kyc-cases/:id/images/:kind', async (request, response) => {
    const { id, kind } = request.params;
    const image = await findKycImage(pool, id, kind);
    if (!image) {
      throw createNotFoundError(`Image ${kind} of identity case`, id);
    }
    const jpeg = await runAuditedAction(dependencies, getActor(request), {
      action: 'viewKycImage',
      targetId: id,
      detail: image.kind,
      execute: async () =>
        decryptData(config.ENCRYPTION_KEY, image.encryptedJpeg),
    });
    response.type('jpeg').send(jpeg);
  });

  router.post('/kyc-cases/:id/approve', (request, response) =>
    submitDecision(request, response, { status: 'approved' })
  );

  router.post('/kyc-cases/:id/reject', async (request, response) => {
    const reason = getText(request.body, 'reason');
    try {
      await submitDecision(request, response, { status: 'rejected', reason });
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      renderPage(response.status(400), 'kycCase', {
        ...(await loadCaseData(dependencies, request.params.id)),
        reason,
        fieldErrors,
      });
    }
  });
}
