import type { Router } from 'express';
import { loadPage } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import type { Schemas } from '../../types/api.js';
import { getSession } from '../auth/requestSession.js';
import { serializeTransaction } from '../transactions/serializer.js';
import { listUserClaims } from './claimRepository.js';
import {
  createClaim,
  getUserClaim,
  loadClaimDetails,
  type ClaimDetails,
} from './claimService.js';

function serializeClaim(claim: ClaimDetails): Schemas['Claim'] {
  return {
    id: claim.id,
    claimNumber: claim.claimNumber,
    status: claim.status,
    reason: claim.reason,
    comment: claim.comment,
    answers: claim.answers.map(({ text, createdAt }) => ({
      text,
      createdAt: createdAt.toISOString(),
    })),
    transaction: serializeTransaction(claim.transaction),
    createdAt: claim.createdAt.toISOString(),
  };
}

export function addClaimRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool } = dependencies;

  router.get(
    '/claims',
    async (
      request: ApiRequest<'listClaims'>,
      response: ApiResponse<'listClaims'>
    ) => {
      const { userId } = getSession(request);
      const { transactionId } = request.query;
      const { items, nextCursor } = await loadPage(request.query, (page) =>
        listUserClaims(pool, { userId, transactionId }, page)
      );
      const claims = await loadClaimDetails(pool, items);
      response.json({ items: claims.map(serializeClaim), nextCursor });
    }
  );

  router.post(
    '/claims',
    async (
      request: ApiRequest<'createClaim'>,
      response: ApiResponse<'createClaim'>
    ) => {
      const claim = await createClaim(
        dependencies,
        getSession(request),
        request.body
      );
      response.status(201).json(serializeClaim(claim));
    }
  );

  router.get(
    '/claims/:id',
    async (
      request: ApiRequest<'getClaim'>,
      response: ApiResponse<'getClaim'>
    ) => {
      const { userId } = getSession(request);
      const claim = await getUserClaim(dependencies, userId, request.params.id);
      response.json(serializeClaim(claim));
    }
  );
}
