import type { Dependencies } from '../../dependencies.js';
import type { MerchantPayment } from '../payments/merchantPaymentRepository.js';
import { getMerchantPayment } from '../payments/merchantPaymentService.js';
import { failHold } from '../transactions/holdService.js';
import { finalizeSubmission } from '../transactions/idempotency.js';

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
