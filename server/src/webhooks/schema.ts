import { z } from 'zod';
import { ApiError } from '../errors.js';
import { OUTCOME_SCHEMAS } from '../gateways/outcome.js';
import type { GatewaySchemas, Network } from '../types/gateway.js';

export type Webhook = GatewaySchemas['Webhook'];

function createOutcomeChangedSchema(network: Network): z.ZodType<Webhook> {
  return z.object({
    type: z.literal('outcomeChanged'),
    reference: z.string().max(64),
    outcome: OUTCOME_SCHEMAS[network],
  });
}

const transferReceivedSchema = z.object({
  type: z.literal('transferReceived'),
  networkRef: z.string().max(64),
  authorizationReference: z.string(),
  senderName: z.string().max(100),
  message: z.string().max(500),
  amountYen: z.int().positive(),
});

const consentRevokedSchema = z.object({
  type: z.literal('consentRevoked'),
  authorizationReference: z.string(),
});

const WEBHOOK_SCHEMAS: Record<Network, z.ZodType<Webhook>> = {
  bank: z.union([createOutcomeChangedSchema('bank'), consentRevokedSchema]),
  transfer: z.union([
    createOutcomeChangedSchema('transfer'),
    transferReceivedSchema,
  ]),
  tax: createOutcomeChangedSchema('tax'),
};

export function parseWebhook(network: Network, body: Buffer): Webhook {
  try {
    return WEBHOOK_SCHEMAS[network].parse(JSON.parse(body.toString()));
  } catch {
    throw new ApiError(
      'INVALID_REQUEST',
      `The body is not a webhook of the ${network} network`
    );
  }
}
