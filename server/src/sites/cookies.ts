import type { CookieOptions, Request } from 'express';
import { getSite, type Site } from './site.js';

export function getCookieName(
  { cookiePrefix }: Site,
  purpose: 'session' | 'csrf' | 'flash'
): string {
  return `${cookiePrefix}_${purpose}`;
}

/** With `strict`, a link on another site would arrive without the session and the CSRF cookie. */
export function getCookieOptions(request: Request): CookieOptions {
  return {
    path: getSite(request).basePath || '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: request.secure,
  };
}
