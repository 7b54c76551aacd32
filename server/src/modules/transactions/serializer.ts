import type { Schemas } from '../../types/api.js';
import type { Transaction } from '../../types/transaction.js';

function serializeDetails({
  id,
  details,
  amountYen,
  networkRef,
}: Transaction): Schemas['TransactionDetails'] {
  switch (details.type) {
    case 'payment': {
      const { merchantId, ...payment } = details;
      const refunds = payment.refunds.toSorted((left, right) =>
        left.completedAt.localeCompare(right.completedAt)
      );
      return { ...payment, refunds };
    }
    case 'transfer': {
      const { type, destination, resolvedName, message } = details;
      return { type, destination, resolvedName, message };
    }
    case 'taxPayment': {
      const { qrPayload, ...slip } = details;
      return { ...slip, amountYen, receiptNo: networkRef };
    }
    case 'incomingTransfer':
      return details;
    case 'refund':
      throw new Error(
        `Transaction ${id} is a refund, which has no API representation`
      );
  }
}

export function serializeTransaction(
  transaction: Transaction
): Schemas['Transaction'] {
  return {
    id: transaction.id,
    transactionNumber: transaction.transactionNumber,
    idempotencyKey: transaction.idempotencyKey,
    status: transaction.status,
    isUnderReview: transaction.isUnderReview,
    reviewExpiresAt: transaction.reviewExpiresAt?.toISOString() ?? null,
    amountYen: transaction.amountYen,
    accountId: transaction.accountId,
    bankName: transaction.bankName,
    accountNumberLast4: transaction.accountNumberLast4,
    failureCode: transaction.failureCode,
    failureMessage: transaction.failureMessage,
    createdAt: transaction.createdAt.toISOString(),
    completedAt: transaction.completedAt?.toISOString() ?? null,
    returnedAt: transaction.returnedAt?.toISOString(),
    memo: transaction.memo || undefined,
    ...serializeDetails(transaction),
  };
}
