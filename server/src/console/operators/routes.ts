import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { createAuthentication, getOperatorSession } from '../authentication.js';
import { getCookieOptions, SESSION_COOKIE } from '../cookies.js';
import { getText } from '../input.js';
import { redirectWithFlash } from '../flash.js';
import { renderPage } from '../rendering.js';
import { deleteOperatorSession } from './sessionRepository.js';
import { signInOperator } from './sessionService.js';

export function addSessionRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.get('/sign-in', (_request, response) => {
    renderPage(response, 'signIn', { username: '', isRefused: false });
  });

  router.post('/sign-in', async (request, response) => {
    const username = getText(request.body, 'username').trim().toLowerCase();
    const token = await signInOperator(
      dependencies,
      {
        username,
        password: getText(request.body, 'password'),
        code: getText(request.body, 'code'),
      },
      String(request.ip)
    );
    if (!token) {
      request.log.warn({ ipAddress: request.ip }, 'Operator sign-in refused');
      renderPage(response.status(401), 'signIn', { username, isRefused: true });
      return;
    }
    response.cookie(SESSION_COOKIE, token, getCookieOptions(request));
    response.redirect(303, '/');
  });

  router.post(
    '/sign-out',
    createAuthentication(dependencies),
    async (request, response) => {
      await deleteOperatorSession(
        dependencies.pool,
        getOperatorSession(request).tokenHash
      );
      response.clearCookie(SESSION_COOKIE, getCookieOptions(request));
      redirectWithFlash(response, '/sign-in', 'signedOut');
    }
  );
}
