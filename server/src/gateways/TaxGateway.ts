import { z } from 'zod';
import type { GatewaySchemas, Outcome } from '../types/gateway.js';
import { NetworkGateway } from './NetworkGateway.js';

const slipInquirySchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('payable'),
    taxType: z.enum([
      'fixedProperty',
      'cityPlanning',
      'automobile',
      'lightVehicle',
    ]),
    includesCityPlanningTax: z.boolean(),
  }),
  z.object({ status: z.enum(['paid', 'unsupported']) }),
  z.object({ status: z.literal('refused'), message: z.string().max(500) }),
]);

const slipSearchResultSchema = z.object({
  qrPayloads: z.array(z.string()).max(100),
});

export class TaxGateway extends NetworkGateway {
  inquireSlip(
    body: GatewaySchemas['SlipRequest'],
    timeoutMs?: number
  ): Promise<GatewaySchemas['SlipInquiry']> {
    return this.sendRequest({
      method: 'POST',
      path: '/tax/slip-inquiries',
      body,
      responseSchema: slipInquirySchema,
      timeoutMs,
    });
  }

  searchSlips(
    body: GatewaySchemas['ElNumber']
  ): Promise<GatewaySchemas['SlipSearchResult']> {
    return this.sendRequest({
      method: 'POST',
      path: '/tax/slip-searches',
      body,
      responseSchema: slipSearchResultSchema,
    });
  }

  submitTaxPayment(
    body: GatewaySchemas['TaxPaymentRequest']
  ): Promise<Outcome> {
    return this.requestOutcome('/tax/payments', body);
  }
}
