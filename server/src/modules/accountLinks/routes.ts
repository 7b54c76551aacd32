import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import type { Schemas } from '../../types/api.js';
import { getAccountList } from '../accounts/routes.js';
import { getSession } from '../auth/requestSession.js';
import { cancelAccountLink, removeAccount } from './removalService.js';
import type { AccountLink } from './repository.js';
import { getLinkResult } from './resultService.js';
import { linkAccount, relinkAccount } from './service.js';

function serializeLink({
  id,
  accountId,
  status,
  authorizationUrl,
}: AccountLink): Schemas['AccountLink'] {
  return { id, accountId, status, authorizationUrl };
}

export function addAccountLinkRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.post(
    '/accounts/link',
    async (
      request: ApiRequest<'linkAccount'>,
      response: ApiResponse<'linkAccount'>
    ) => {
      const link = await linkAccount(
        dependencies,
        getSession(request),
        request.body
      );
      response.status(201).json(serializeLink(link));
    }
  );

  router.post(
    '/accounts/:id/relink',
    async (
      request: ApiRequest<'relinkAccount'>,
      response: ApiResponse<'relinkAccount'>
    ) => {
      const link = await relinkAccount(
        dependencies,
        getSession(request),
        request.params.id
      );
      response.status(201).json(serializeLink(link));
    }
  );

  router.post(
    '/accounts/:id/cancel-link',
    async (
      request: ApiRequest<'cancelAccountLink'>,
      response: ApiResponse<'cancelAccountLink'>
    ) => {
      const session = getSession(request);
      await cancelAccountLink(dependencies, session, request.params.id);
      response.json(await getAccountList(dependencies, session));
    }
  );

  router.get(
    '/account-links/:id',
    async (
      request: ApiRequest<'getAccountLink'>,
      response: ApiResponse<'getAccountLink'>
    ) => {
      const link = await getLinkResult(
        dependencies,
        getSession(request).userId,
        request.params.id
      );
      response.json(serializeLink(link));
    }
  );

  router.delete(
    '/accounts/:id',
    async (
      request: ApiRequest<'removeAccount'>,
      response: ApiResponse<'removeAccount'>
    ) => {
      const session = getSession(request);
      await removeAccount(dependencies, session, request.params.id);
      response.json(await getAccountList(dependencies, session));
    }
  );
}
