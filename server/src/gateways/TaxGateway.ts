import { z } from 'zod';
import type { GatewaySchemas, Outcome } from '../types/gateway.js';
import { NetworkGateway } from './outcome.js';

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

export class TaxGateway extends NetworkGateway {
  inquireSlip(
    body: GatewaySchemas['SlipRequest']
  ): Promise<GatewaySchemas['SlipInquiry']> {
    return this.sendRequest({
      method: 'POST',
      path: '/tax/slip-inquiries',
      body,
      responseSchema: slipInquirySchema,
    });
  }

  submitTaxPayment(
    body: GatewaySchemas['TaxPaymentRequest']
  ): Promise<Outcome> {
    return this.requestOutcome('/tax/payments', body);
  }
}
