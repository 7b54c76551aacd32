import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import {
  toSinglePage,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import type { Schemas } from '../../types/api.js';
import { getSession } from '../auth/requestSession.js';
import { createSubmissionHandler } from '../transactions/routes.js';
import { deletePayee, listPayees, type Payee } from './payeeRepository.js';
import { resolveRecipient } from './recipientService.js';
import { submitTransfer } from './service.js';

function serializePayee(payee: Payee): Schemas['Payee'] {
  return { ...payee, lastUsedAt: payee.lastUsedAt.toISOString() };
}

export function addTransferRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.post(
    '/transfers',
    createSubmissionHandler(dependencies, submitTransfer)
  );

  router.get(
    '/recipients/resolve',
    async (
      request: ApiRequest<'resolveRecipient'>,
      response: ApiResponse<'resolveRecipient'>
    ) => {
      response.json(
        await resolveRecipient(
          dependencies,
          getSession(request).userId,
          request.query
        )
      );
    }
  );

  router.get(
    '/providers',
    async (_request, response: ApiResponse<'listProviders'>) => {
      response.json(
        toSinglePage(await dependencies.gateways.transfer.listProviders())
      );
    }
  );

  router.get(
    '/payees',
    async (request, response: ApiResponse<'listPayees'>) => {
      const payees = await listPayees(
        dependencies.pool,
        getSession(request).userId
      );
      response.json(toSinglePage(payees.map(serializePayee)));
    }
  );

  router.delete(
    '/payees/:id',
    async (request: ApiRequest<'deletePayee'>, response) => {
      const payeeId = request.params.id;
      if (
        !(await deletePayee(
          dependencies.pool,
          getSession(request).userId,
          payeeId
        ))
      ) {
        throw createNotFoundError('Payee', payeeId);
      }
      response.sendStatus(204);
    }
  );
}
