import { doubleCsrf } from 'csrf-csrf';
import type { RequestHandler } from 'express';
import type { Config } from '../config.js';
import { CSRF_COOKIE, SESSION_COOKIE } from './cookies.js';
import { getText } from './input.js';

/** Refuses a POST unless its `csrfToken` field was issued to the same session. */
export function createCsrfProtection(config: Config): RequestHandler {
  return doubleCsrf({
    cookieName: CSRF_COOKIE,
    getSecret: () => config.HMAC_KEY,
    getSessionIdentifier: (request) => getText(request.cookies, SESSION_COOKIE),
    getCsrfTokenFromRequest: (request) => getText(request.body, 'csrfToken'),
  }).doubleCsrfProtection;
}
