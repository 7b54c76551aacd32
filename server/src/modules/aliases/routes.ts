import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  toSinglePage,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import type { ResponseBody, Schemas } from '../../types/api.js';
import { getSession } from '../auth/requestSession.js';
import type { Session } from '../auth/sessionRepository.js';
import { listReachableAliases, type Alias } from './repository.js';
import {
  changeAliasAccount,
  createAlias,
  removeAlias,
  startEmailVerification,
} from './service.js';

function serializeAlias({
  id,
  kind,
  value,
  accountId,
  isRegistered,
  isRemoving,
}: Alias): Schemas['ReceiveAlias'] {
  return { id, kind, value, accountId, verified: isRegistered, isRemoving };
}

export function addAliasRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  async function getAliasList(
    session: Session
  ): Promise<ResponseBody<'listAliases'>> {
    const aliases = await listReachableAliases(
      dependencies.pool,
      session.userId
    );
    return toSinglePage(aliases.map(serializeAlias));
  }

  router.get(
    '/aliases',
    async (request, response: ApiResponse<'listAliases'>) => {
      response.json(await getAliasList(getSession(request)));
    }
  );

  router.post(
    '/aliases',
    async (
      request: ApiRequest<'createAlias'>,
      response: ApiResponse<'createAlias'>
    ) => {
      const session = getSession(request);
      await createAlias(dependencies, session, request.body);
      response.status(201).json(await getAliasList(session));
    }
  );

  router.post(
    '/aliases/email-verifications',
    async (
      request: ApiRequest<'startEmailVerification'>,
      response: ApiResponse<'startEmailVerification'>
    ) => {
      response.json(
        await startEmailVerification(
          dependencies,
          getSession(request),
          request.body.email
        )
      );
    }
  );

  router.patch(
    '/aliases/:id',
    async (
      request: ApiRequest<'updateAlias'>,
      response: ApiResponse<'updateAlias'>
    ) => {
      const session = getSession(request);
      await changeAliasAccount(
        dependencies,
        session,
        request.params.id,
        request.body.accountId
      );
      response.json(await getAliasList(session));
    }
  );

  router.delete(
    '/aliases/:id',
    async (
      request: ApiRequest<'deleteAlias'>,
      response: ApiResponse<'deleteAlias'>
    ) => {
      const session = getSession(request);
      await removeAlias(dependencies, session, request.params.id);
      response.json(await getAliasList(session));
    }
  );
}
