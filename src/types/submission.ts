import type { Schemas, Transaction } from './api';

export type MoneyRequest =
  | { type: 'payment'; input: Schemas['PaymentInput'] }
  | { type: 'transfer'; input: Schemas['TransferInput'] }
  | { type: 'taxPayment'; input: Schemas['TaxPaymentInput'] };

/** What History and the result screen show until the server's transaction is known. */
export interface SubmissionSummary extends Pick<
  Transaction,
  'amountYen' | 'accountId' | 'bankName' | 'accountNumberLast4'
> {
  type: MoneyRequest['type'];
  title: string;
  /** Equal for submissions to the same merchant, payee or slip. */
  counterpartyKey: string;
}

/** Stored before the request is sent. It holds no credential, so it cannot be resent. */
export interface StoredSubmission extends SubmissionSummary {
  idempotencyKey: string;
  createdAt: string;
  state: 'sending' | 'unknown' | 'notSent';
  /** True if the server answered that a network is unavailable. It is not stored. */
  isGatewayOutage?: boolean;
}
