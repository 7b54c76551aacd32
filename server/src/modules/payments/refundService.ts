import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import {
  submitTransaction,
  type MerchantCaller,
  type SubmissionResult,
} from '../transactions/pipeline.js';
import {
  getMerchantPayment,
  type MerchantSubmissionResult,
} from './merchantPaymentService.js';

function submitRefund(
  dependencies: Dependencies,
  caller: MerchantCaller,
  paymentId: string
): Promise<SubmissionResult> {
  return submitTransaction(dependencies, {
    caller,
    parameters: ['refund', paymentId],
    async createDraft() {
      const { userId, accountId, amountYen, status } = await getMerchantPayment(
        dependencies,
        caller.merchantId,
        paymentId
      );
      if (status !== 'completed') {
        throw new ApiError(
          'PAYMENT_NOT_REFUNDABLE',
          `Payment ${paymentId} has the status "${status}"`
        );
      }
      return {
        userId,
        accountId,
        amountYen,
        details: { type: 'refund', paymentId },
      };
    },
  });
}

/** A request under a new key is answered like a replay if the payment already has a refund. */
export async function refundPayment(
  dependencies: Dependencies,
  caller: MerchantCaller,
  paymentId: string
): Promise<MerchantSubmissionResult> {
  try {
    const { isReplay } = await submitRefund(dependencies, caller, paymentId);
    return {
      payment: await getMerchantPayment(
        dependencies,
        caller.merchantId,
        paymentId
      ),
      isReplay,
    };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'PAYMENT_NOT_REFUNDABLE') {
      const payment = await getMerchantPayment(
        dependencies,
        caller.merchantId,
        paymentId
      );
      if (payment.refundStatus !== 'none') {
        return { payment, isReplay: true };
      }
    }
    throw error;
  }
}
