import type { IncomingMessage } from 'node:http';
import type { Session } from '../modules/auth/sessionRepository.js';
import type { Merchant } from '../modules/merchants/repository.js';

declare module 'node:http' {
  interface IncomingMessage {
    session?: Session;
    merchant?: Merchant;
  }
}

/** Returns the session that the authentication middleware attached. */
export function getSession(request: IncomingMessage): Session {
  if (!request.session) {
    throw new Error('request.session is not set on this route');
  }
  return request.session;
}

/** Returns the merchant that the authentication middleware attached. */
export function getMerchant(request: IncomingMessage): Merchant {
  if (!request.merchant) {
    throw new Error('request.merchant is not set on this route');
  }
  return request.merchant;
}
