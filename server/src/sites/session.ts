import type { Request, RequestHandler, Response } from 'express';
import { getCookieName, getCookieOptions } from './cookies.js';
import { redirectWithMessage } from './flash.js';
import { getText } from './input.js';
import { getSite } from './site.js';

const SIGN_IN_PATH = '/sign-in';

/** Browsers read a leading `//` or `/\` as another host, and ignore tabs and line breaks. */
const LOCAL_PATH_PATTERN = /^\/(?![/\\])[!-~]*$/;

export function getSessionToken(request: Request): string {
  return getText(request.cookies, getCookieName(getSite(request), 'session'));
}

/** A page is opened again after sign-in. A form is never posted again. */
function getSignInPath({ method, url }: Request): string {
  return method === 'GET' && url !== '/'
    ? `${SIGN_IN_PATH}?${new URLSearchParams({ returnPath: url })}`
    : SIGN_IN_PATH;
}

/** Sends a request to the sign-in page unless `attachSession` returns true for its token. */
export function createSessionGuard(
  attachSession: (request: Request, token: string) => Promise<boolean>
): RequestHandler {
  return async (request, response, next) => {
    const token = getSessionToken(request);
    if (!token) {
      response.redirect(
        303,
        getSite(request).basePath + getSignInPath(request)
      );
    } else if (await attachSession(request, token)) {
      next();
    } else {
      redirectWithMessage(response, getSignInPath(request), {
        tone: 'warning',
        text: 'セッションが終了しました。直前の操作は実行されていません。もう一度ログインしてください。',
      });
    }
  };
}

/**
 * Sets the session cookie and redirects to the request's `returnPath` query
 * parameter. Without `lifetimeMs`, the cookie lasts until the browser closes.
 */
export function redirectAfterSignIn(
  response: Response,
  token: string,
  lifetimeMs?: number
): void {
  const request = response.req;
  const site = getSite(request);
  const returnPath = getText(request.query, 'returnPath');
  response.cookie(getCookieName(site, 'session'), token, {
    ...getCookieOptions(request),
    maxAge: lifetimeMs,
  });
  response.redirect(
    303,
    site.basePath + (LOCAL_PATH_PATTERN.test(returnPath) ? returnPath : '/')
  );
}

/** Clears the session cookie and redirects to the sign-in page. */
export function redirectAfterSignOut(response: Response): void {
  const request = response.req;
  response.clearCookie(
    getCookieName(getSite(request), 'session'),
    getCookieOptions(request)
  );
  redirectWithMessage(response, SIGN_IN_PATH, {
    tone: 'success',
    text: 'ログアウトしました。',
  });
}
