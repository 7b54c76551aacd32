import type { Config } from '../../config.js';
import type { Schemas } from '../../types/api.js';
import type { PaymentRequest } from './repository.js';
import type { Share } from './shareRepository.js';

export function formatRequestAppLink(token: string): string {
  return `jikapay://r/${token}`;
}

export function formatRequestUrl(
  { PUBLIC_URL }: Config,
  token: string
): string {
  return PUBLIC_URL ? `${PUBLIC_URL}/r/${token}` : formatRequestAppLink(token);
}

function serializeShare(share: Share): Schemas['RequestShare'] {
  return {
    id: share.transactionId,
    payerName: share.payerName,
    amountYen: share.amountYen,
    status: share.isPaid ? 'paid' : 'pending',
    createdAt: share.createdAt.toISOString(),
  };
}

/** `shares` may include those of other requests. */
export function serializeRequest(
  config: Config,
  request: PaymentRequest,
  shares: Share[]
): Schemas['PaymentRequest'] {
  const { id, token, shareCount, totalYen, cashShareCount } = request;
  return {
    id,
    token,
    url: formatRequestUrl(config, token),
    status: request.status,
    accountId: request.accountId,
    requesterName: request.requesterName,
    amountYen: request.amountYen,
    shareCount,
    split:
      totalYen && shareCount
        ? { totalYen, participantCount: shareCount + 1, cashShareCount }
        : undefined,
    message: request.message,
    shares: shares
      .filter(({ requestId }) => requestId === id)
      .map(serializeShare),
    createdAt: request.createdAt.toISOString(),
    expiresAt: request.expiresAt.toISOString(),
  };
}
