import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { listAccounts } from '../../modules/accounts/repository.js';
import { listAliases } from '../../modules/aliases/repository.js';
import { findLatestSignUpCase } from '../../modules/kyc/repository.js';
import {
  releasePhone,
  restoreUser,
  suspendUser,
} from '../../modules/userLifecycle/administrationService.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { loadRequestedPage } from '../../sites/paging.js';
import { renderPage } from '../../sites/rendering.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';
import {
  getUserSummary,
  listUserTransactions,
  searchUsers,
} from './service.js';

const USER_ACTIONS = [
  {
    path: '/users/:id/suspend',
    action: 'suspendUser',
    changeUser: suspendUser,
    flashType: 'userSuspended',
  },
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
] as const;

export function addUserRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool } = dependencies;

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

  router.get('/users/:id', async (request, response) => {
    const user = await getUserSummary(dependencies, request.params.id);
    renderPage(response, 'user', {
      user,
      kycCase: await findLatestSignUpCase(pool, user.id),
      accounts: await listAccounts(pool, user.id),
      aliases: await listAliases(pool, user.id),
      page: await loadRequestedPage(request, (pageRequest) =>
        listUserTransactions(dependencies, user.id, pageRequest)
      ),
    });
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
