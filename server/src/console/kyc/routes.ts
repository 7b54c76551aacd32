import type { Request, Response, Router } from 'express';
import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import {
  findApprovedIdentity,
  findKycCase,
  listPendingKycCases,
  type KycCase,
} from '../../modules/kyc/repository.js';
import {
  decideKycCase,
  type KycDecision,
} from '../../modules/kyc/reviewService.js';
import { getUser } from '../../modules/users/repository.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { renderPage } from '../../sites/rendering.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';
import { loadDeclarationData } from './declaration.js';
import { addKycImageRoutes } from './imageRoutes.js';
import { REJECT_REASONS } from './rejectReasons.js';
import { listKycImages } from './repository.js';
import { REVIEW_GUIDANCE } from './reviewGuidance.js';

async function attachImages(
  database: Queryable,
  kycCase: KycCase
): Promise<object> {
  return { ...kycCase, images: await listKycImages(database, kycCase.id) };
}

/** The data of `kycCase.eta`. */
async function loadCaseData(
  { pool }: Dependencies,
  caseId: string
): Promise<object> {
  const kycCase = await findKycCase(pool, caseId);
  if (!kycCase) {
    throw createNotFoundError('Identity case', caseId);
  }
  const identity = await findApprovedIdentity(pool, kycCase.userId);
  return {
    kycCase: await attachImages(pool, kycCase),
    user: await getUser(pool, kycCase.userId),
    approvedCase:
      identity && identity.id !== caseId
        ? await attachImages(pool, identity)
        : undefined,
    declaration: await loadDeclarationData(pool, kycCase.userId),
    guidance: REVIEW_GUIDANCE[kycCase.purpose],
    rejectReasons: REJECT_REASONS,
    reason: '',
    fieldErrors: {},
  };
}

export function addKycRoutes(router: Router, dependencies: Dependencies): void {
  const { pool } = dependencies;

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

  addKycImageRoutes(router, dependencies);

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
