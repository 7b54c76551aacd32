import type { Router } from 'express';
import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { listRelatedObjections } from '../../modules/disputes/objectionRepository.js';
import { approveCaseUnlessObjected } from '../../modules/disputes/objectionService.js';
import {
  findApprovedIdentity,
  listPendingKycCases,
  type KycCase,
} from '../../modules/kyc/repository.js';
import { decideKycCase, getKycCase } from '../../modules/kyc/reviewService.js';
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
  const kycCase = await getKycCase(pool, caseId);
  const identity = await findApprovedIdentity(pool, kycCase.userId);
  return {
    kycCase: await attachImages(pool, kycCase),
    user: await getUser(pool, kycCase.userId),
    approvedCase:
      identity && identity.id !== caseId
        ? await attachImages(pool, identity)
        : undefined,
    declaration: await loadDeclarationData(pool, kycCase.userId),
    objections: await listRelatedObjections(pool, caseId),
    guidance: REVIEW_GUIDANCE[kycCase.purpose],
    rejectReasons: REJECT_REASONS,
    reason: '',
    fieldErrors: {},
  };
}

export function addKycRoutes(router: Router, dependencies: Dependencies): void {
  const { pool } = dependencies;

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

  router.post('/kyc-cases/:id/approve', async (request, response) => {
    const { id } = request.params;
    const objectionCount = Number(getText(request.query, 'objectionCount'));
    const result = await runAuditedAction(dependencies, getActor(request), {
      action: 'approveKycCase',
      targetId: id,
      execute: () =>
        approveCaseUnlessObjected(dependencies, id, objectionCount),
      isRefused: (result) => result === 'objected',
    });
    if (result === 'approved') {
      redirectWithFlash(response, '/kyc-cases', 'kycApproved');
    } else {
      const flashType = result ? 'objectionArrived' : 'unchanged';
      redirectWithFlash(response, `/kyc-cases/${id}`, flashType);
    }
  });

  router.post('/kyc-cases/:id/reject', async (request, response) => {
    const { id } = request.params;
    const reason = getText(request.body, 'reason');
    try {
      const isRejected = await runAuditedAction(
        dependencies,
        getActor(request),
        {
          action: 'rejectKycCase',
          targetId: id,
          detail: reason,
          execute: () =>
            decideKycCase(dependencies, id, { status: 'rejected', reason }),
        }
      );
      if (isRejected) {
        redirectWithFlash(response, '/kyc-cases', 'kycRejected');
      } else {
        redirectWithFlash(response, `/kyc-cases/${id}`, 'unchanged');
      }
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      renderPage(response.status(400), 'kycCase', {
        ...(await loadCaseData(dependencies, id)),
        reason,
        fieldErrors,
      });
    }
  });
}
