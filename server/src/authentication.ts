import type { RequestHandler } from 'express';
import type { Dependencies } from './dependencies.js';
import { getBearerToken } from './http/operation.js';
import {
  authenticateSession,
  authenticateSignIn,
} from './modules/auth/sessionService.js';
import { authenticateMerchant } from './modules/merchants/service.js';

const PUBLIC_PATHS = [
  '/health',
  '/auth/sms/start',
  '/auth/sms/verify',
  '/auth/freezes',
];

export function isTerminalPath(path: string): boolean {
  return path.startsWith('/merchant/');
}

/** Identifies the caller before the body is read. A path needs a verified session by default. */
export function createAuthentication(
  dependencies: Dependencies
): RequestHandler {
  return async (request, _response, next) => {
    const { path } = request;
    if (PUBLIC_PATHS.includes(path)) {
      next();
      return;
    }
    const token = getBearerToken(request);
    if (isTerminalPath(path)) {
      request.merchant = await authenticateMerchant(dependencies, token);
    } else if (path.startsWith('/auth/')) {
      request.session = await authenticateSignIn(dependencies, token);
    } else {
      request.session = await authenticateSession(dependencies, token);
    }
    next();
  };
}
