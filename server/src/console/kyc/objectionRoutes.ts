import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { listRelatedObjections } from '../../modules/disputes/objectionRepository.js';
import { getText } from '../../sites/input.js';
import { redirectWithFlash } from '../flash.js';

/** Gives a case's page the user's objections, and refuses an approval from a page that did not show them all. Add it before the case routes. */
export function addObjectionRoutes(
  router: Router,
  { pool }: Dependencies
): void {
  router.use('/kyc-cases/:id', async (request, response, next) => {
    response.locals.objections = await listRelatedObjections(
      pool,
      request.params.id
    );
    next();
  });

  router.post('/kyc-cases/:id/approve', (request, response, next) => {
    const shownCount = Number(getText(request.query, 'objectionCount'));
    if (shownCount === response.locals.objections.length) {
      next();
    } else {
      redirectWithFlash(
        response,
        `/kyc-cases/${request.params.id}`,
        'objectionArrived'
      );
    }
  });
}
