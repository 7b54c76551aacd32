import { doubleCsrf } from 'csrf-csrf';
import type { RequestHandler } from 'express';
import type { Config } from '../config.js';
import { listHmacKeys } from '../crypto.js';
import { getCookieName } from './cookies.js';
import { getText } from './input.js';
import { getSessionToken } from './session.js';
import type { Site } from './site.js';

/** Refuses a POST unless its `csrfToken` field was issued to the same session. */
export function createCsrfProtection(
  config: Config,
  site: Site
): RequestHandler {
  return doubleCsrf({
    cookieName: getCookieName(site, 'csrf'),
    getSecret: () => listHmacKeys(config),
    getSessionIdentifier: getSessionToken,
    getCsrfTokenFromRequest: (request) => getText(request.body, 'csrfToken'),
  }).doubleCsrfProtection;
}
