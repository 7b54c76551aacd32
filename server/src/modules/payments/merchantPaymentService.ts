import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { failHold } from '../transactions/holdService.js';
import { finalizeSubmission } from '../transactions/idempotency.js';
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

/** Cancels a held charge, so that it cannot complete after the terminal has stopped waiting. */
export async function finalizeMerchantSubmission(
  dependencies: Dependencies,
  merchantId: string,
  idempotencyKey: string
): Promise<MerchantPayment> {
  const { id, isUnderReview, details } = await finalizeSubmission(
    dependencies,
    { callerId: merchantId, idempotencyKey }
  );
  if (isUnderReview) {
    await failHold(dependencies, id, 'CANCELLED');
  }
  return getMerchantPayment(
    dependencies,
    merchantId,
    details.type === 'refund' ? details.paymentId : id
  );
}
