import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  closeUnreachableUser,
  moveToNewPhone,
  releasePhone,
  restoreUser,
  suspendUser,
} from '../../modules/userLifecycle/administrationService.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { renderPage } from '../../sites/rendering.js';
import { parseRequiredText } from '../../text/freeText.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';
import { getUserSummary, searchUsers } from './service.js';
import { renderUserPage } from './userPage.js';

const MAX_REASON_LENGTH = 200;
const MAX_IDENTITY_CHECK_LENGTH = 200;

const USER_ACTIONS = [
  {
    path: '/users/:id/restore',
    action: 'restoreUser',
    changeUser: restoreUser,
    flashType: 'userRestored',
  },
  {
    path: '/users/:id/release-phone',
    action: 'releasePhone',
    changeUser: releasePhone,
    flashType: 'phoneReleased',
  },
  {
    path: '/users/:id/close',
    action: 'closeUser',
    changeUser: closeUnreachableUser,
    flashType: 'userClosed',
  },
] as const;

export function addUserRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.get('/users', async (request, response) => {
    const query = getText(request.query, 'query').trim();
    try {
      const result = query ? await searchUsers(dependencies, query) : undefined;
      renderPage(response, 'userSearch', { query, result, fieldErrors: {} });
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      renderPage(response.status(400), 'userSearch', { query, fieldErrors });
    }
  });

  router.get('/users/:id', (request, response) =>
    renderUserPage(dependencies, response, request.params.id)
  );

  router.post('/users/:id/suspend', async (request, response) => {
    const { id } = await getUserSummary(dependencies, request.params.id);
    const reason = getText(request.body, 'reason');
    try {
      const isSuspended = await runAuditedAction(
        dependencies,
        getActor(request),
        {
          action: 'suspendUser',
          targetId: id,
          detail: parseRequiredText(reason, 'reason', MAX_REASON_LENGTH),
          execute: () => suspendUser(dependencies, id),
        }
      );
      redirectWithFlash(
        response,
        `/users/${id}`,
        isSuspended ? 'userSuspended' : 'unchanged'
      );
    } catch (error) {
      const data = { input: { reason }, fieldErrors: toFieldErrors(error) };
      await renderUserPage(dependencies, response.status(400), id, data);
    }
  });

  router.post('/users/:id/move-phone', async (request, response) => {
    const { id } = await getUserSummary(dependencies, request.params.id);
    const phone = getText(request.body, 'phone');
    const identityCheck = getText(request.body, 'identityCheck');
    try {
      const isMoved = await runAuditedAction(dependencies, getActor(request), {
        action: 'movePhone',
        targetId: id,
        detail: parseRequiredText(
          identityCheck,
          'identityCheck',
          MAX_IDENTITY_CHECK_LENGTH
        ),
        execute: () => moveToNewPhone(dependencies, id, phone),
      });
      redirectWithFlash(
        response,
        `/users/${id}`,
        isMoved ? 'phoneMoved' : 'unchanged'
      );
    } catch (error) {
      const data = {
        input: { phone, identityCheck },
        fieldErrors: toFieldErrors(error),
      };
      await renderUserPage(dependencies, response.status(400), id, data);
    }
  });

  for (const { path, action, changeUser, flashType } of USER_ACTIONS) {
    router.post(path, async (request, response) => {
      const { id } = await getUserSummary(dependencies, request.params.id);
      const isChanged = await runAuditedAction(
        dependencies,
        getActor(request),
        {
          action,
          targetId: id,
          execute: () => changeUser(dependencies, id),
        }
      );
      redirectWithFlash(
        response,
        `/users/${id}`,
        isChanged ? flashType : 'unchanged'
      );
    });
  }
}
