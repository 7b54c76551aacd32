import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Router, type Request, type RequestHandler } from 'express';
import OpenApiValidator from 'express-openapi-validator';
import {
  createAuthorization,
  describeAuthorization,
  revokeAuthorization,
} from './bankNetwork.js';
import { inquireCertificate } from './cardAuthority.js';
import type { Sandbox } from './context.js';
import { storeMessage } from './inbox.js';
import { listPublishedWindows } from './maintenance.js';
import type { Instruction } from './state.js';
import { getStatementPage } from './statements.js';
import { finalizeReference, receiveInstruction } from './submissions.js';
import { inquireSlip } from './taxNetwork.js';
import { searchSlips } from './taxSlipSearch.js';
import {
  deregisterAlias,
  lookUpRecipient,
  PROVIDERS,
  registerAlias,
} from './transferNetwork.js';

const CONTRACT_PATH = fileURLToPath(
  new URL('../../gateway.openapi.yaml', import.meta.url)
);

type PathParameters = { reference: string };

/** Implements `gateway.openapi.yaml`, and refuses requests that break it. */
export function createGatewayRouter(sandbox: Sandbox): Router {
  const { state } = sandbox;

  function createHandler(
    execute: (request: Request<PathParameters>) => object | void
  ): RequestHandler<PathParameters> {
    return async (request, response) => {
      const result = execute(request);
      await state.save();
      response.status(result ? 200 : 204).json(result);
    };
  }

  function createInstructionHandler(type: Instruction['type']): RequestHandler {
    return async (request, response) => {
      const instruction: Instruction = { ...request.body, type };
      const faultMode = receiveInstruction(sandbox, instruction);
      if (faultMode === 'delay') {
        await Promise.race([
          once(sandbox.executions, instruction.reference),
          once(response, 'close'),
        ]);
      }
      await state.save();
      if (faultMode === 'dropRequest' || faultMode === 'dropResponse') {
        response.destroy();
      } else {
        response.json(state.references.get(instruction.reference)?.outcome);
      }
    };
  }

  const router = Router();
  router.use('/:network', (request, response, next) => {
    if (
      state
        .getSettings()
        .unreachableNetworks.some(
          (network) => network === request.params.network
        )
    ) {
      response.sendStatus(503);
    } else {
      next();
    }
  });
  router.use(
    OpenApiValidator.middleware({
      apiSpec: CONTRACT_PATH,
      ignoreUndocumented: true,
    })
  );

  router
    .route('/bank/authorizations/:reference')
    .put(
      createHandler(({ params, body }) =>
        createAuthorization(sandbox, params.reference, body)
      )
    )
    .get(
      createHandler(({ params }) =>
        describeAuthorization(sandbox, params.reference)
      )
    )
    .delete(
      createHandler(({ params }) =>
        revokeAuthorization(sandbox, params.reference)
      )
    );
  router.get(
    '/bank/maintenance-windows',
    createHandler(() => listPublishedWindows(sandbox))
  );
  router.post('/bank/debits', createInstructionHandler('debit'));
  router.post('/bank/refunds', createInstructionHandler('refund'));

  router.get(
    '/transfer/providers',
    createHandler(() => PROVIDERS)
  );
  router.post(
    '/transfer/recipient-lookups',
    createHandler(({ body }) => lookUpRecipient(sandbox, body))
  );
  router.post('/transfer/transfers', createInstructionHandler('transfer'));
  router
    .route('/transfer/aliases/:reference')
    .put(
      createHandler(({ params, body }) =>
        registerAlias(sandbox, params.reference, body)
      )
    )
    .delete(
      createHandler(({ params }) => deregisterAlias(sandbox, params.reference))
    );

  router.post(
    '/tax/slip-inquiries',
    createHandler(({ body }) => inquireSlip(sandbox, body.qrPayload))
  );
  router.post(
    '/tax/slip-searches',
    createHandler(({ body }) => searchSlips(sandbox, body))
  );
  router.post('/tax/payments', createInstructionHandler('taxPayment'));

  router.get(
    '/:network/statements/:date',
    createHandler(({ params, query }) =>
      getStatementPage(sandbox, params, query.cursor)
    )
  );
  router.post(
    '/:network/references/:reference/finalize',
    createHandler(({ params }) => finalizeReference(sandbox, params.reference))
  );
  router.post(
    '/card/certificate-inquiries',
    createHandler(({ body }) => inquireCertificate(sandbox, body))
  );
  router.post(
    '/sms/messages',
    createHandler(({ body }) => storeMessage(state, body))
  );
  return router;
}
