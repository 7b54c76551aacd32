import type { CookieOptions, Request } from 'express';

export const SESSION_COOKIE = 'jikapay_session';
export const CSRF_COOKIE = 'jikapay_csrf';
export const FLASH_COOKIE = 'jikapay_flash';

export function getCookieOptions(request: Request): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: request.secure };
}
