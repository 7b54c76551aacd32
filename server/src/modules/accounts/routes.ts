import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { getSession } from '../../http/caller.js';
import {
  toSinglePage,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import type { ResponseBody } from '../../types/api.js';
import type { Session } from '../auth/sessionRepository.js';
import { getLinkResult } from './linkResultService.js';
import { linkAccount, relinkAccount } from './linkService.js';
import { listAccounts } from './repository.js';
import { serializeAccount, serializeLink } from './serializer.js';
import { changeAccount, removeAccount, reorderAccounts } from './service.js';

export function addAccountRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  async function getAccountList(
    session: Session
  ): Promise<ResponseBody<'listAccounts'>> {
    const accounts = await listAccounts(dependencies.pool, session.userId);
    return toSinglePage(accounts.map(serializeAccount));
  }

  router.get(
    '/accounts',
    async (request, response: ApiResponse<'listAccounts'>) => {
      response.json(await getAccountList(getSession(request)));
    }
  );

  router.put(
    '/accounts/order',
    async (
      request: ApiRequest<'reorderAccounts'>,
      response: ApiResponse<'reorderAccounts'>
    ) => {
      const session = getSession(request);
      await reorderAccounts(dependencies, session, request.body.accountIds);
      response.json(await getAccountList(session));
    }
  );

  router.patch(
    '/accounts/:id',
    async (
      request: ApiRequest<'updateAccount'>,
      response: ApiResponse<'updateAccount'>
    ) => {
      const session = getSession(request);
      await changeAccount(
        dependencies,
        session,
        request.params.id,
        request.body
      );
      response.json(await getAccountList(session));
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
      response.json(await getAccountList(session));
    }
  );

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
}
