import { z } from 'zod';
import type { GatewaySchemas, Outcome } from '../types/gateway.js';
import { NetworkGateway } from './NetworkGateway.js';

const providersSchema = z.array(
  z.object({ providerCode: z.string(), providerName: z.string() })
);

const recipientLookupSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('found'),
    recipientToken: z.string().max(255),
    name: z.string().max(100),
  }),
  z.object({ status: z.literal('notFound') }),
]);

const aliasRegistrationSchema = z.object({
  status: z.enum(['registered', 'conflict']),
});

export class TransferGateway extends NetworkGateway {
  listProviders(): Promise<GatewaySchemas['Provider'][]> {
    return this.sendRequest({
      method: 'GET',
      path: '/transfer/providers',
      responseSchema: providersSchema,
    });
  }

  lookUpRecipient(
    body: GatewaySchemas['Destination']
  ): Promise<GatewaySchemas['RecipientLookup']> {
    return this.sendRequest({
      method: 'POST',
      path: '/transfer/recipient-lookups',
      body,
      responseSchema: recipientLookupSchema,
    });
  }

  submitTransfer(body: GatewaySchemas['TransferRequest']): Promise<Outcome> {
    return this.requestOutcome('/transfer/transfers', body);
  }

  registerAlias(
    reference: string,
    body: GatewaySchemas['AliasRequest']
  ): Promise<GatewaySchemas['AliasRegistration']> {
    return this.sendRequest({
      method: 'PUT',
      path: `/transfer/aliases/${reference}`,
      body,
      responseSchema: aliasRegistrationSchema,
    });
  }

  deregisterAlias(reference: string): Promise<void> {
    return this.sendRequest({
      method: 'DELETE',
      path: `/transfer/aliases/${reference}`,
      responseSchema: z.void(),
    });
  }
}
