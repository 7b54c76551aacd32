import { z } from 'zod';
import type { GatewaySchemas, Outcome } from '../types/gateway.js';
import { NetworkGateway } from './NetworkGateway.js';

const authorizationPageSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('created'),
    authorizationUrl: z.url({ protocol: /^https?$/ }),
  }),
  z.object({ status: z.literal('unavailable') }),
]);

const authorizationSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['pending', 'refused']) }),
  z.object({
    status: z.literal('approved'),
    bankToken: z.string(),
    holderNameKana: z.string(),
    holderBirthDate: z.iso.date(),
    isApplicantMatched: z.boolean().optional(),
    paymentLimitYen: z.int().positive(),
  }),
]);

const maintenanceWindowSchema = z.object({
  bankCode: z.string().length(4),
  startsAt: z.iso.datetime({ offset: true }),
  endsAt: z.iso.datetime({ offset: true }),
});

export class BankGateway extends NetworkGateway {
  createAuthorization(
    reference: string,
    body: GatewaySchemas['AuthorizationRequest']
  ): Promise<GatewaySchemas['AuthorizationPage']> {
    return this.sendRequest({
      method: 'PUT',
      path: `/bank/authorizations/${reference}`,
      body,
      responseSchema: authorizationPageSchema,
    });
  }

  getAuthorization(
    reference: string
  ): Promise<GatewaySchemas['Authorization']> {
    return this.sendRequest({
      method: 'GET',
      path: `/bank/authorizations/${reference}`,
      responseSchema: authorizationSchema,
    });
  }

  revokeAuthorization(reference: string): Promise<void> {
    return this.sendRequest({
      method: 'DELETE',
      path: `/bank/authorizations/${reference}`,
      responseSchema: z.void(),
    });
  }

  listMaintenanceWindows(): Promise<GatewaySchemas['MaintenanceWindow'][]> {
    return this.sendRequest({
      method: 'GET',
      path: '/bank/maintenance-windows',
      responseSchema: z.array(maintenanceWindowSchema),
    });
  }

  submitDebit(body: GatewaySchemas['DebitRequest']): Promise<Outcome> {
    return this.requestOutcome('/bank/debits', body);
  }

  submitRefund(body: GatewaySchemas['RefundRequest']): Promise<Outcome> {
    return this.requestOutcome('/bank/refunds', body);
  }
}
