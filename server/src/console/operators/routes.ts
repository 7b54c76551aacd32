import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { getText } from '../../sites/input.js';
import { renderPage } from '../../sites/rendering.js';
import {
  redirectAfterSignIn,
  redirectAfterSignOut,
} from '../../sites/session.js';
import { createAuthentication, getOperatorSession } from '../authentication.js';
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
    redirectAfterSignIn(response, token);
  });

  router.post(
    '/sign-out',
    createAuthentication(dependencies),
    async (request, response) => {
      await deleteOperatorSession(
        dependencies.pool,
        getOperatorSession(request).tokenHash
      );
      redirectAfterSignOut(response);
    }
  );
}
