import { z } from 'zod';
import type { GatewaySchemas, Network, Outcome } from '../types/gateway.js';
import type { SendRequest } from './httpClient.js';

const outcomeSchema: z.ZodType<Outcome> = z.discriminatedUnion('status', [
  z.object({
    status: z.enum(['accepted', 'returned']),
    networkRef: z.string().max(64),
  }),
  z.object({
    status: z.literal('refused'),
    // The refusal is final even if its code is outside the contract.
    code: z
      .enum([
        'INSUFFICIENT_FUNDS',
        'BANK_LIMIT_EXCEEDED',
        'BANK_UNAVAILABLE',
        'CONSENT_REVOKED',
        'RECIPIENT_UNAVAILABLE',
        'TAX_SLIP_ALREADY_PAID',
        'TAX_SLIP_REFUSED',
        'NOT_RECEIVED',
        'DECLINED',
      ])
      .catch('DECLINED'),
    message: z.string().max(500).optional(),
  }),
  z.object({ status: z.literal('processing') }),
]);

const nonReturnableOutcomeSchema = outcomeSchema.refine(
  ({ status }) => status !== 'returned',
  'Only a transfer can have the status "returned"'
);

export const OUTCOME_SCHEMAS: Record<Network, z.ZodType<Outcome>> = {
  bank: nonReturnableOutcomeSchema,
  transfer: outcomeSchema,
  tax: nonReturnableOutcomeSchema,
};

const statementPageSchema = z.object({
  entries: z.array(
    z.object({
      reference: z.string().max(64),
      type: z.enum(['payment', 'refund', 'transfer', 'taxPayment']),
      amountYen: z.int().positive(),
      outcome: outcomeSchema,
    })
  ),
  nextCursor: z.string().nullable(),
});

/** The calls that every network that moves money offers. */
export class NetworkGateway {
  constructor(
    private readonly network: Network,
    protected readonly sendRequest: SendRequest
  ) {}

  finalizeReference(reference: string): Promise<Outcome> {
    return this.requestOutcome(
      `/${this.network}/references/${reference}/finalize`,
      {}
    );
  }

  getStatementPage(
    date: string,
    cursor: string | null
  ): Promise<GatewaySchemas['StatementPage']> {
    const query = cursor ? `?${new URLSearchParams({ cursor })}` : '';
    return this.sendRequest({
      method: 'GET',
      path: `/${this.network}/statements/${date}${query}`,
      responseSchema: statementPageSchema,
    });
  }

  protected requestOutcome(path: string, body: object): Promise<Outcome> {
    return this.sendRequest({
      method: 'POST',
      path,
      body,
      responseSchema: OUTCOME_SCHEMAS[this.network],
    });
  }
}
