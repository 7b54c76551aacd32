import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  toSinglePage,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import type { ResponseBody } from '../../types/api.js';
import { getSession } from '../auth/requestSession.js';
import type { Session } from '../auth/sessionRepository.js';
import { listMaintenanceWindows } from '../banks/maintenanceRepository.js';
import { listAccounts } from './repository.js';
import { serializeAccount } from './serializer.js';
import { changeAccount, reorderAccounts } from './service.js';

export async function getAccountList(
  { pool, clock }: Dependencies,
  session: Session
): Promise<ResponseBody<'listAccounts'>> {
  const accounts = await listAccounts(pool, session.userId);
  const windows = await listMaintenanceWindows(
    pool,
    accounts.map(({ bankCode }) => bankCode),
    clock.now()
  );
  return toSinglePage(
    accounts.map((account) => serializeAccount(account, windows))
  );
}

export function addAccountRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.get(
    '/accounts',
    async (request, response: ApiResponse<'listAccounts'>) => {
      response.json(await getAccountList(dependencies, getSession(request)));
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
      response.json(await getAccountList(dependencies, session));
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
      response.json(await getAccountList(dependencies, session));
    }
  );
}
