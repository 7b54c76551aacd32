import type { Request, RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import type { Actor } from './audit/repository.js';
import { SESSION_COOKIE } from './cookies.js';
import { redirectWithFlash } from './flash.js';
import { getText } from './input.js';
import type { OperatorSession } from './operators/sessionRepository.js';
import { resumeSession } from './operators/sessionService.js';

declare module 'http' {
  interface IncomingMessage {
    operatorSession?: OperatorSession;
  }
}

/** Sends a request without a valid session to the sign-in page. */
export function createAuthentication(
  dependencies: Dependencies
): RequestHandler {
  return async (request, response, next) => {
    const token = getText(request.cookies, SESSION_COOKIE);
    if (!token) {
      response.redirect(303, '/sign-in');
      return;
    }
    request.operatorSession = await resumeSession(dependencies, token);
    if (!request.operatorSession) {
      redirectWithFlash(response, '/sign-in', 'sessionEnded');
      return;
    }
    next();
  };
}

/** Returns the session that the authentication middleware attached. */
export function getOperatorSession(request: Request): OperatorSession {
  if (!request.operatorSession) {
    throw new Error('request.operatorSession is not set on this route');
  }
  return request.operatorSession;
}

export function getActor(request: Request): Actor {
  return {
    operatorId: getOperatorSession(request).operatorId,
    ipAddress: String(request.ip),
  };
}
