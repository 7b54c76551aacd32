import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { Schemas } from '../../types/api.js';
import type { Merchant } from '../../types/merchant.js';
import type { PaymentDetails } from '../../types/transaction.js';
import { resolveMerchantQrCode } from '../merchants/service.js';
import {
  submitTransaction,
  type SubmissionResult,
  type UserCaller,
} from '../transactions/pipeline.js';

export function createPaymentDetails(
  merchant: Merchant,
  presentCodeId: string | null
): PaymentDetails {
  return {
    type: 'payment',
    mode: presentCodeId ? 'present' : 'scan',
    merchantId: merchant.id,
    merchantCode: merchant.merchantCode,
    storeName: merchant.storeName,
    category: merchant.category,
    presentCodeId,
    refundedYen: 0,
    refunds: [],
  };
}

export function submitPayment(
  dependencies: Dependencies,
  caller: UserCaller,
  { qrPayload, accountId, amountYen }: Schemas['PaymentInput']
): Promise<SubmissionResult> {
  return submitTransaction(dependencies, {
    caller,
    parameters: ['payment', qrPayload, accountId, amountYen],
    async createDraft() {
      const { merchant, amountYen: fixedAmountYen } =
        await resolveMerchantQrCode(dependencies, qrPayload);
      if (fixedAmountYen !== undefined && fixedAmountYen !== amountYen) {
        throw new ApiError(
          'AMOUNT_MISMATCH',
          `amountYen is ${amountYen}, but the code fixes it at ${fixedAmountYen}`
        );
      }
      return {
        userId: caller.session.userId,
        accountId,
        amountYen,
        details: createPaymentDetails(merchant, null),
      };
    },
  });
}
