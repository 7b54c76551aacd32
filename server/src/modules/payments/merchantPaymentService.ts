import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { findMerchantPayment, type MerchantPayment } from './repository.js';

export interface MerchantSubmissionResult {
  payment: MerchantPayment;
  isReplay: boolean;
}

/** Another merchant's payment is reported as missing. */
export async function getMerchantPayment(
  { pool }: Dependencies,
  merchantId: string,
  paymentId: string
): Promise<MerchantPayment> {
  const payment = await findMerchantPayment(pool, merchantId, paymentId);
  if (!payment) {
    throw createNotFoundError('Payment', paymentId);
  }
  return payment;
}
