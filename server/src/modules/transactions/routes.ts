import type { Request, RequestHandler, Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  getIdempotencyKey,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import type { Schemas } from '../../types/api.js';
import { getSession } from '../auth/requestSession.js';
import { finalizeSubmission } from './idempotency.js';
import { setMemo } from './memoService.js';
import type { SubmissionResult, UserCaller } from './pipeline.js';
import { serializeTransaction } from './serializer.js';
import { cancelUserHold, getUserTransaction } from './service.js';

/** Returns the HTTP handler of a user's money call. */
export function createSubmissionHandler<Input>(
  dependencies: Dependencies,
  submitInput: (
    dependencies: Dependencies,
    caller: UserCaller,
    input: Input
  ) => Promise<SubmissionResult>
): RequestHandler {
  return async (
    request: Request<unknown, unknown, Input & Schemas['Credential']>,
    response: Response<Schemas['Transaction']>
  ) => {
    const { pin, biometricSecret } = request.body;
    const caller: UserCaller = {
      type: 'user',
      idempotencyKey: getIdempotencyKey(request),
      signal: request.admissionSignal,
      session: getSession(request),
      credential: { pin, biometricSecret },
    };
    const { transaction, isReplay } = await submitInput(
      dependencies,
      caller,
      request.body
    );
    response
      .status(isReplay ? 200 : 201)
      .json(serializeTransaction(transaction));
  };
}

export function addTransactionRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.post(
    '/submissions/:idempotencyKey/finalize',
    async (
      request: ApiRequest<'finalizeSubmission'>,
      response: ApiResponse<'finalizeSubmission'>
    ) => {
      const transaction = await finalizeSubmission(dependencies, {
        callerId: getSession(request).userId,
        idempotencyKey: request.params.idempotencyKey,
      });
      response.json(serializeTransaction(transaction));
    }
  );

  router.get(
    '/transactions/:id',
    async (
      request: ApiRequest<'getTransaction'>,
      response: ApiResponse<'getTransaction'>
    ) => {
      const transaction = await getUserTransaction(
        dependencies,
        getSession(request).userId,
        request.params.id
      );
      response.json(serializeTransaction(transaction));
    }
  );

  router.put(
    '/transactions/:id/memo',
    async (
      request: ApiRequest<'setMemo'>,
      response: ApiResponse<'setMemo'>
    ) => {
      const transaction = await setMemo(
        dependencies,
        getSession(request),
        request.params.id,
        request.body.memo
      );
      response.json(serializeTransaction(transaction));
    }
  );

  router.post(
    '/transactions/:id/cancel',
    async (
      request: ApiRequest<'cancelTransaction'>,
      response: ApiResponse<'cancelTransaction'>
    ) => {
      const transaction = await cancelUserHold(
        dependencies,
        getSession(request).userId,
        request.params.id
      );
      response.json(serializeTransaction(transaction));
    }
  );
}
