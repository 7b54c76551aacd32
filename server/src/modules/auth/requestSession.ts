import type { IncomingMessage } from 'node:http';
import type { Session } from './sessionRepository.js';

declare module 'http' {
  interface IncomingMessage {
    session?: Session;
  }
}

/** Returns the session that the authentication middleware attached. */
export function getSession(request: IncomingMessage): Session {
  if (!request.session) {
    throw new Error('request.session is not set on this route');
  }
  return request.session;
}
