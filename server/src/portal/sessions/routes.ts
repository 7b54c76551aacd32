import type { Request, Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { getClientNetwork } from '../../http/clientNetwork.js';
import { PORTAL_PATH } from '../../modules/merchants/mails.js';
import { listMemberships } from '../../modules/merchants/memberRepository.js';
import { redirectWithMessage } from '../../sites/flash.js';
import { getText, toFieldErrors, type FieldErrors } from '../../sites/input.js';
import { renderPage } from '../../sites/rendering.js';
import {
  redirectAfterSignIn,
  redirectAfterSignOut,
} from '../../sites/session.js';
import { parseEmail } from '../../text/email.js';
import { getPortalSession } from '../authentication.js';
import { deletePortalSession } from './repository.js';
import {
  sendSignInCode,
  SESSION_LIFETIME_MS,
  signInWithCode,
  switchMerchant,
} from './service.js';

/** Sends a code, unless one was sent within the cooldown, and redirects to the page that asks for it. */
async function requestCode(
  dependencies: Dependencies,
  request: Request,
  response: Response
): Promise<void> {
  const email = parseEmail(getText(request.body, 'email'), 'email');
  const returnPath = getText(request.query, 'returnPath');
  const codePath = `/sign-in/code?${new URLSearchParams({ email, returnPath })}`;
  try {
    await sendSignInCode(dependencies, email, getClientNetwork(request));
    response.redirect(303, PORTAL_PATH + codePath);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'CODE_COOLDOWN')) {
      throw error;
    }
    redirectWithMessage(response, codePath, {
      tone: 'warning',
      text: `コードは送信済みです。再送は${error.details.retryAfterSeconds}秒後にできます。`,
    });
  }
}

function renderCodePage(response: Response, fieldErrors: FieldErrors): void {
  const { query } = response.req;
  renderPage(response, 'signInCode', {
    email: parseEmail(getText(query, 'email'), 'email'),
    returnPath: getText(query, 'returnPath'),
    fieldErrors,
  });
}

export function addSignInRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.get('/sign-in', (_request, response) => {
    renderPage(response, 'signIn', { input: {}, fieldErrors: {} });
  });

  router.post('/sign-in', async (request, response) => {
    try {
      await requestCode(dependencies, request, response);
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      const input = { email: getText(request.body, 'email') };
      renderPage(response.status(400), 'signIn', { input, fieldErrors });
    }
  });

  router.get('/sign-in/code', (_request, response) => {
    renderCodePage(response, {});
  });

  router.post('/sign-in/code', async (request, response) => {
    const email = parseEmail(getText(request.query, 'email'), 'email');
    const code = getText(request.body, 'code');
    try {
      const token = await signInWithCode(dependencies, email, code);
      redirectAfterSignIn(response, token, SESSION_LIFETIME_MS);
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      renderCodePage(response.status(400), fieldErrors);
    }
  });
}

/** The routes that change or end an authenticated session. */
export function addSessionRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool } = dependencies;

  router.get('/merchants', async (request, response) => {
    renderPage(response, 'merchants', {
      memberships: await listMemberships(pool, getPortalSession(request).email),
    });
  });

  router.post('/merchants', async (request, response) => {
    const token = await switchMerchant(
      dependencies,
      getPortalSession(request),
      getText(request.body, 'memberId')
    );
    redirectAfterSignIn(response, token, SESSION_LIFETIME_MS);
  });

  router.post('/sign-out', async (request, response) => {
    await deletePortalSession(pool, getPortalSession(request).tokenHash);
    redirectAfterSignOut(response);
  });
}
