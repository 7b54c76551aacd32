import express, { Router, type Request } from 'express';
import { areSecretsEqual, computeHmac } from '../crypto.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { MAX_BODY_BYTES } from '../http/requestValidator.js';
import type { Network } from '../types/gateway.js';
import { parseWebhook } from './schema.js';
import { applyWebhook } from './service.js';

function getSignedBody(request: Request, secret: string): Buffer {
  const body: unknown = request.body;
  const signature = request.get('Webhook-Signature') ?? '';
  if (
    !Buffer.isBuffer(body) ||
    !areSecretsEqual(signature, computeHmac(secret, body))
  ) {
    throw new ApiError(
      'UNAUTHENTICATED',
      'Webhook-Signature does not match the body'
    );
  }
  return body;
}

export function createWebhookRouter(dependencies: Dependencies): Router {
  const { config } = dependencies;
  const secrets: [Network, string][] = [
    ['bank', config.BANK_WEBHOOK_SECRET],
    ['transfer', config.TRANSFER_WEBHOOK_SECRET],
    ['tax', config.TAX_WEBHOOK_SECRET],
  ];

  const router = Router();
  router.use(express.raw({ type: 'application/json', limit: MAX_BODY_BYTES }));
  for (const [network, secret] of secrets) {
    router.post(`/${network}`, async (request, response) => {
      const webhook = parseWebhook(network, getSignedBody(request, secret));
      await applyWebhook(dependencies, network, webhook);
      response.sendStatus(204);
    });
  }
  return router;
}
