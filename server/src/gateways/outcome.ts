import { z } from 'zod';
import type { Network, Outcome } from '../types/gateway.js';

export const outcomeSchema: z.ZodType<Outcome> = z.discriminatedUnion(
  'status',
  [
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
  ]
);

const nonReturnableOutcomeSchema = outcomeSchema.refine(
  ({ status }) => status !== 'returned',
  'Only a transfer can have the status "returned"'
);

export const OUTCOME_SCHEMAS: Record<Network, z.ZodType<Outcome>> = {
  bank: nonReturnableOutcomeSchema,
  transfer: outcomeSchema,
  tax: nonReturnableOutcomeSchema,
};
