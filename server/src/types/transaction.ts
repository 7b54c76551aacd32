import type { Schemas } from './api.js';

export type PaymentDetails = Schemas['PaymentDetails'] & { merchantId: string };

export type TransferDetails = Schemas['TransferDetails'] & {
  destinationHash: string;
  recipientToken: string;
  isNewPayee: boolean;
};

export type TaxPaymentDetails = Omit<Schemas['TaxSlip'], 'amountYen'> & {
  type: 'taxPayment';
  qrPayload: string;
};

export interface RefundDetails {
  type: 'refund';
  paymentId: string;
  /** The merchant's key. */
  idempotencyKey: string;
}

export type IncomingTransferDetails = Schemas['IncomingTransferDetails'];

/** The details of the types that the pipeline submits to a network. */
export type SubmittedDetails =
  PaymentDetails | TransferDetails | TaxPaymentDetails | RefundDetails;

export type TransactionDetails = SubmittedDetails | IncomingTransferDetails;

export interface Transaction<Details = TransactionDetails> {
  id: string;
  transactionNumber: string;
  userId: string;
  accountId: string;
  bankName: string;
  accountNumberLast4: string;
  idempotencyKey: string | null;
  amountYen: number;
  status: Schemas['TransactionStatus'];
  isUnderReview: boolean;
  reviewExpiresAt: Date | null;
  failureCode: Schemas['FailureCode'] | null;
  failureMessage: string | null;
  networkRef: string | null;
  reconcileAt: Date | null;
  createdAt: Date;
  completedAt: Date | null;
  returnedAt: Date | null;
  /** Private to the user. Empty if there is none. */
  memo: string;
  details: Details;
}
