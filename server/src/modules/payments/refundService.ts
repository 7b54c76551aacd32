import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createUnavailableError } from '../../errors.js';
import type { RefundDetails, Transaction } from '../../types/transaction.js';
import {
  submitTransaction,
  type MerchantCaller,
  type SubmissionResult,
} from '../transactions/pipeline.js';
import { getTransaction } from '../transactions/repository.js';
import type { MerchantPayment } from './merchantPaymentRepository.js';
import {
  getMerchantPayment,
  type MerchantSubmissionResult,
} from './merchantPaymentService.js';
import { getRefundTotals } from './repository.js';

/** Bounds the list of refunds that every response about a payment carries. */
export const MAX_PARTIAL_REFUND_COUNT = 50;

const MAX_REMAINDER_ATTEMPT_COUNT = 10;

function createExcessError(refundableYen: number): ApiError {
  return new ApiError(
    'REFUND_AMOUNT_EXCEEDED',
    `amountYen exceeds the ${refundableYen} yen that the payment's other refunds leave`,
    { field: 'amountYen' }
  );
}

function assertPaymentSucceeded({
  id,
  status,
}: Pick<Transaction, 'id' | 'status'>): void {
  if (status === 'pending' || status === 'failed') {
    throw new ApiError(
      'PAYMENT_NOT_REFUNDABLE',
      `Payment ${id} has the status "${status}"`
    );
  }
}

/** A pending refund holds its amount until it fails. */
export function getRefundableYen({
  status,
  amountYen,
  refunds,
}: MerchantPayment): number {
  const reservedYen = refunds
    .filter((refund) => refund.status !== 'failed')
    .reduce((sumYen, refund) => sumYen + refund.amountYen, 0);
  return status === 'completed' ? amountYen - reservedYen : 0;
}

/** Throws unless the stored `refund` fits its payment. `connection` must hold the user lock. */
export async function assertRefundFits(
  connection: Connection,
  refund: Transaction<RefundDetails>
): Promise<void> {
  const { paymentId } = refund.details;
  assertPaymentSucceeded(await getTransaction(connection, paymentId));
  const { paidYen, reservedYen, refundCount } = await getRefundTotals(
    connection,
    paymentId
  );
  if (reservedYen > paidYen) {
    throw createExcessError(paidYen - (reservedYen - refund.amountYen));
  }
  if (reservedYen < paidYen && refundCount > MAX_PARTIAL_REFUND_COUNT) {
    throw new ApiError(
      'INVALID_REQUEST',
      `amountYen must be the whole remainder after ${MAX_PARTIAL_REFUND_COUNT} partial refunds`,
      { field: 'amountYen' }
    );
  }
}

/** Without `amountYen`, it submits what remains when it reads the payment. */
export function submitRefund(
  dependencies: Dependencies,
  caller: MerchantCaller,
  paymentId: string,
  amountYen?: number
): Promise<SubmissionResult> {
  const { merchantId, idempotencyKey } = caller;
  return submitTransaction(dependencies, {
    caller,
    parameters: ['refund', paymentId, ...(amountYen ? [amountYen] : [])],
    async createDraft() {
      const payment = await getMerchantPayment(
        dependencies,
        merchantId,
        paymentId
      );
      assertPaymentSucceeded(payment);
      const refundableYen = getRefundableYen(payment);
      if (refundableYen === 0) {
        throw createExcessError(refundableYen);
      }
      return {
        userId: payment.userId,
        accountId: payment.accountId,
        amountYen: amountYen ?? refundableYen,
        details: { type: 'refund', paymentId, idempotencyKey },
      };
    },
  });
}

/** Is answered like a replay if nothing remains. It reads the remainder again if another refund took the lock first. */
async function refundRemainder(
  dependencies: Dependencies,
  caller: MerchantCaller,
  paymentId: string
): Promise<{ isReplay: boolean }> {
  for (
    let attemptCount = 0;
    attemptCount < MAX_REMAINDER_ATTEMPT_COUNT;
    attemptCount++
  ) {
    try {
      return await submitRefund(dependencies, caller, paymentId);
    } catch (error) {
      const isExcess =
        error instanceof ApiError && error.code === 'REFUND_AMOUNT_EXCEEDED';
      if (!isExcess) {
        throw error;
      }
    }
    const payment = await getMerchantPayment(
      dependencies,
      caller.merchantId,
      paymentId
    );
    if (getRefundableYen(payment) === 0) {
      return { isReplay: true };
    }
  }
  throw createUnavailableError(
    `The remainder of payment ${paymentId} changed ${MAX_REMAINDER_ATTEMPT_COUNT} times`
  );
}

/** Refunds `amountYen`, or else the remainder, and returns the payment's current state. */
export async function refundPayment(
  dependencies: Dependencies,
  caller: MerchantCaller,
  paymentId: string,
  amountYen?: number
): Promise<MerchantSubmissionResult> {
  const { isReplay } = amountYen
    ? await submitRefund(dependencies, caller, paymentId, amountYen)
    : await refundRemainder(dependencies, caller, paymentId);
  const payment = await getMerchantPayment(
    dependencies,
    caller.merchantId,
    paymentId
  );
  return { payment, isReplay };
}
