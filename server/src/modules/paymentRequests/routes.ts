import type { Router } from 'express';
import { loadPage } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import type { Schemas } from '../../types/api.js';
import { getSession } from '../auth/requestSession.js';
import { cancelRequest, listOpenRequests } from './repository.js';
import { serializeRequest } from './serializer.js';
import {
  createPaymentRequest,
  getUserRequest,
  setCashShareCount,
} from './service.js';
import { listLatestShares } from './shareRepository.js';

export function addPaymentRequestRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool, clock, config } = dependencies;

  async function loadRequest(
    userId: string,
    requestId: string
  ): Promise<Schemas['PaymentRequest']> {
    return serializeRequest(
      config,
      await getUserRequest(pool, { userId, requestId }, clock.now()),
      await listLatestShares(pool, [requestId])
    );
  }

  router.get(
    '/payment-requests',
    async (
      request: ApiRequest<'listPaymentRequests'>,
      response: ApiResponse<'listPaymentRequests'>
    ) => {
      const { userId } = getSession(request);
      const { items, nextCursor } = await loadPage(request.query, (page) =>
        listOpenRequests(pool, userId, clock.now(), page)
      );
      const shares = await listLatestShares(
        pool,
        items.map(({ id }) => id)
      );
      response.json({
        items: items.map((item) => serializeRequest(config, item, shares)),
        nextCursor,
      });
    }
  );

  router.post(
    '/payment-requests',
    async (
      request: ApiRequest<'createPaymentRequest'>,
      response: ApiResponse<'createPaymentRequest'>
    ) => {
      const paymentRequest = await createPaymentRequest(
        dependencies,
        getSession(request),
        request.body
      );
      response.status(201).json(serializeRequest(config, paymentRequest, []));
    }
  );

  router.get(
    '/payment-requests/:id',
    async (
      request: ApiRequest<'getPaymentRequest'>,
      response: ApiResponse<'getPaymentRequest'>
    ) => {
      const { userId } = getSession(request);
      response.json(await loadRequest(userId, request.params.id));
    }
  );

  router.patch(
    '/payment-requests/:id',
    async (
      request: ApiRequest<'updatePaymentRequest'>,
      response: ApiResponse<'updatePaymentRequest'>
    ) => {
      const session = getSession(request);
      await setCashShareCount(
        dependencies,
        session,
        request.params.id,
        request.body.cashShareCount
      );
      response.json(await loadRequest(session.userId, request.params.id));
    }
  );

  router.delete(
    '/payment-requests/:id',
    async (
      request: ApiRequest<'cancelPaymentRequest'>,
      response: ApiResponse<'cancelPaymentRequest'>
    ) => {
      const { userId } = getSession(request);
      await cancelRequest(pool, userId, request.params.id);
      response.json(await loadRequest(userId, request.params.id));
    }
  );
}
