import type { Response } from 'express';
import { getCookieName, getCookieOptions } from './cookies.js';
import { getSite } from './site.js';

/** The content of a badge or a banner. `tone` is a CSS class. */
export interface TonedText {
  text: string;
  tone: 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
}

/** Redirects to `path` within the site, whose page shows `message` once. */
export function redirectWithMessage(
  response: Response,
  path: string,
  message: TonedText
): void {
  const site = getSite(response.req);
  response.cookie(getCookieName(site, 'flash'), message, {
    ...getCookieOptions(response.req),
    signed: true,
  });
  response.redirect(303, site.basePath + path);
}

export function consumeFlash(response: Response): TonedText | undefined {
  const request = response.req;
  const cookieName = getCookieName(getSite(request), 'flash');
  const message = request.signedCookies?.[cookieName];
  if (!message) {
    return undefined;
  }
  response.clearCookie(cookieName, getCookieOptions(request));
  return message;
}
