import type { Request, RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { renderErrorPage } from '../sites/errorHandler.js';
import { createSessionGuard } from '../sites/session.js';
import type { PortalSession } from './sessions/repository.js';
import { findActiveSession } from './sessions/service.js';

declare module 'http' {
  interface IncomingMessage {
    portalSession?: PortalSession;
  }
}

/** Also gives the views the session and the time. */
export function createAuthentication(
  dependencies: Dependencies
): RequestHandler[] {
  return [
    createSessionGuard(async (request, token) => {
      request.portalSession = await findActiveSession(dependencies, token);
      return request.portalSession !== undefined;
    }),
    (request, response, next) => {
      response.locals.session = request.portalSession;
      response.locals.now = dependencies.clock.now();
      next();
    },
  ];
}

/** Returns the session that the authentication middleware attached. */
export function getPortalSession(request: Request): PortalSession {
  if (!request.portalSession) {
    throw new Error('request.portalSession is not set on this route');
  }
  return request.portalSession;
}

export const requireOwner: RequestHandler = (request, response, next) => {
  if (getPortalSession(request).role === 'owner') {
    next();
    return;
  }
  renderErrorPage(response, 403, {
    heading: 'オーナーのみ操作できます',
    description: '操作は実行されていません。店舗のオーナーにご依頼ください。',
  });
};
