import type { IncomingMessage } from 'node:http';
import type { Merchant } from '../../types/merchant.js';

declare module 'http' {
  interface IncomingMessage {
    merchant?: Merchant;
  }
}

/** Returns the merchant that the authentication middleware attached. */
export function getRequestMerchant(request: IncomingMessage): Merchant {
  if (!request.merchant) {
    throw new Error('request.merchant is not set on this route');
  }
  return request.merchant;
}
