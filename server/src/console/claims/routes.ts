import type { Request, Response, Router } from 'express';
import type { Page } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import { toSinglePage } from '../../http/operation.js';
import {
  findClaimByNumber,
  listClaimsByStatus,
  listOpenClaims,
  type Claim,
} from '../../modules/disputes/claimRepository.js';
import {
  getClaimDetails,
  loadClaimDetails,
  replyToClaim,
  type ClaimReply,
} from '../../modules/disputes/claimService.js';
import { getUser } from '../../modules/users/repository.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { loadRequestedPage } from '../../sites/paging.js';
import { renderPage } from '../../sites/rendering.js';
import { normalizeDigits } from '../../text/digits.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';
import { REASON_LABELS, STATUS_LABELS } from './labels.js';

const LABEL_DATA = { reasonLabels: REASON_LABELS, statusLabels: STATUS_LABELS };

/** The data of `claim.eta`. */
async function loadClaimData(
  { pool }: Dependencies,
  claimId: string
): Promise<object> {
  const claim = await getClaimDetails(pool, claimId);
  const user = await getUser(pool, claim.userId);
  return { ...LABEL_DATA, claim, user, input: {}, fieldErrors: {} };
}

/** Loads the claim with the requested number, or the claims with the requested status, by default the unanswered ones. */
async function loadRequestedClaims(
  { pool }: Dependencies,
  request: Request
): Promise<{ status?: Claim['status']; page: Page<Claim> }> {
  const claimNumber = normalizeDigits(getText(request.query, 'claimNumber'));
  if (claimNumber) {
    const claim = await findClaimByNumber(pool, claimNumber);
    return { page: toSinglePage(claim ? [claim] : []) };
  }
  const status = getText(request.query, 'status');
  if (status === 'answered' || status === 'closed') {
    const page = await loadRequestedPage(request, (pageRequest) =>
      listClaimsByStatus(pool, status, pageRequest)
    );
    return { status, page };
  }
  return { status: 'open', page: toSinglePage(await listOpenClaims(pool)) };
}

export function addClaimRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  async function submitReply(
    request: Request<{ id: string }>,
    response: Response,
    status: ClaimReply['status']
  ): Promise<void> {
    const { id } = request.params;
    const answer = getText(request.body, 'answer');
    const isClosing = status === 'closed';
    try {
      const isChanged = await runAuditedAction(
        dependencies,
        getActor(request),
        {
          action: isClosing ? 'closeClaim' : 'answerClaim',
          targetId: id,
          detail: answer,
          execute: () => replyToClaim(dependencies, id, { status, answer }),
        }
      );
      const flashType = isClosing ? 'claimClosed' : 'claimAnswered';
      redirectWithFlash(
        response,
        `/claims/${id}`,
        isChanged ? flashType : 'unchanged'
      );
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      renderPage(response.status(400), 'claim', {
        ...(await loadClaimData(dependencies, id)),
        input: { answer },
        fieldErrors,
      });
    }
  }

  router.get('/claims', async (request, response) => {
    const { status, page } = await loadRequestedClaims(dependencies, request);
    renderPage(response, 'claims', {
      ...LABEL_DATA,
      status,
      page,
      claimNumber: getText(request.query, 'claimNumber'),
      claims: await loadClaimDetails(dependencies.pool, page.items),
    });
  });

  router.get('/claims/:id', async (request, response) => {
    renderPage(
      response,
      'claim',
      await loadClaimData(dependencies, request.params.id)
    );
  });

  router.post('/claims/:id/answer', (request, response) =>
    submitReply(request, response, 'answered')
  );

  router.post('/claims/:id/close', (request, response) =>
    submitReply(request, response, 'closed')
  );
}
