import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { normalizeDigits } from '../../text/digits.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import {
  findMerchantPayment,
  getNumberCondition,
  getNumberSuffixCondition,
  listMerchantPayments,
  type MerchantPayment,
} from './merchantPaymentRepository.js';

export const SUFFIX_SEARCH_DAY_COUNT = 7;

const MAX_SEARCH_RESULT_COUNT = 30;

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

/** Finds the payment with a whole transaction number, or the recent ones with its last four digits. */
export function searchMerchantPayments(
  { pool, clock }: Dependencies,
  merchantId: string,
  query: string
): Promise<MerchantPayment[]> {
  const digits = normalizeDigits(query);
  if (!/^(\d{4}|\d{12})$/.test(digits)) {
    throw new ApiError('INVALID_REQUEST', 'query must be 4 or 12 digits', {
      field: 'query',
    });
  }
  const since = addMilliseconds(clock.now(), -SUFFIX_SEARCH_DAY_COUNT * DAY_MS);
  const condition =
    digits.length === 4
      ? getNumberSuffixCondition(digits, since)
      : getNumberCondition(digits);
  const pageRequest = { after: undefined, rowCount: MAX_SEARCH_RESULT_COUNT };
  return listMerchantPayments(pool, merchantId, pageRequest, [condition]);
}
