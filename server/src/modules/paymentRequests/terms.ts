import { ApiError } from '../../errors.js';
import { assertTransferAmount } from '../../text/transferFields.js';
import type { Schemas } from '../../types/api.js';
import type { RequestTerms } from './repository.js';

/** The requester takes the remainder, and has no share to pay. */
function divideBill({
  totalYen,
  participantCount,
}: Schemas['SplitInput']): RequestTerms {
  const amountYen = Math.floor(totalYen / participantCount);
  if (amountYen === 0) {
    throw new ApiError(
      'INVALID_REQUEST',
      `totalYen ${totalYen} is less than participantCount ${participantCount}`,
      { field: 'totalYen' }
    );
  }
  assertTransferAmount(amountYen);
  return { amountYen, shareCount: participantCount - 1, totalYen };
}

export function parseTerms({
  amountYen,
  shareCount,
  split,
}: Schemas['PaymentRequestInput']): RequestTerms {
  if (amountYen && !split) {
    assertTransferAmount(amountYen);
    return { amountYen, shareCount: shareCount ?? 1, totalYen: null };
  }
  if (amountYen || shareCount) {
    throw new ApiError(
      'INVALID_REQUEST',
      'shareCount needs amountYen, and split excludes both'
    );
  }
  return split
    ? divideBill(split)
    : { amountYen: null, shareCount: null, totalYen: null };
}
