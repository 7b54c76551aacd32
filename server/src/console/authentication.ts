import type { Request, RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { createSessionGuard } from '../sites/session.js';
import type { Actor } from '../types/audit.js';
import type { OperatorSession } from './operators/sessionRepository.js';
import { resumeSession } from './operators/sessionService.js';

declare module 'http' {
  interface IncomingMessage {
    operatorSession?: OperatorSession;
  }
}

export function createAuthentication(
  dependencies: Dependencies
): RequestHandler {
  return createSessionGuard(async (request, token) => {
    // A page that refreshes itself must not keep an unattended session alive.
    const isOperatorActive = !request.get('Automatic-Refresh');
    request.operatorSession = await resumeSession(dependencies, token, {
      isOperatorActive,
    });
    return request.operatorSession !== undefined;
  });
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
