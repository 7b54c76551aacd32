import { z } from 'zod';
import type { GatewaySchemas, Network, Outcome } from '../types/gateway.js';
import type { SendRequest } from './httpClient.js';
import { OUTCOME_SCHEMAS, outcomeSchema } from './outcome.js';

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
