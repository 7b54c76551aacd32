import type { Request, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { listAccounts } from '../../modules/accounts/repository.js';
import { listAliases } from '../../modules/aliases/repository.js';
import {
  findApprovedIdentity,
  listUserKycCases,
} from '../../modules/kyc/repository.js';
import {
  closeUnreachableUser,
  isUnreachable,
  moveToNewPhone,
  releasePhone,
  restoreUser,
  suspendUser,
} from '../../modules/userLifecycle/administrationService.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { loadRequestedPage } from '../../sites/paging.js';
import { renderPage } from '../../sites/rendering.js';
import { parseRequiredText } from '../../text/freeText.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';
import { loadDeclarationData } from '../kyc/declaration.js';
import {
  getUserSummary,
  listUserTransactions,
  searchUsers,
} from './service.js';

const MAX_IDENTITY_CHECK_LENGTH = 200;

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
  {
    path: '/users/:id/close',
    action: 'closeUser',
    changeUser: closeUnreachableUser,
    flashType: 'userClosed',
  },
] as const;

/** The data of `user.eta`. */
async function loadUserData(
  dependencies: Dependencies,
  request: Request<{ id: string }>
): Promise<object> {
  const { pool } = dependencies;
  const user = await getUserSummary(dependencies, request.params.id);
  const kycCases = await listUserKycCases(pool, user.id);
  return {
    user,
    isUnreachable: isUnreachable(user),
    kycCase: (await findApprovedIdentity(pool, user.id)) ?? kycCases[0],
    kycCases,
    declaration: await loadDeclarationData(pool, user.id),
    accounts: await listAccounts(pool, user.id),
    aliases: await listAliases(pool, user.id),
    page: await loadRequestedPage(request, (pageRequest) =>
      listUserTransactions(dependencies, user.id, pageRequest)
    ),
    input: {},
    fieldErrors: {},
  };
}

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

  router.get('/users/:id', async (request, response) => {
    renderPage(response, 'user', await loadUserData(dependencies, request));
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
      const fieldErrors = toFieldErrors(error);
      renderPage(response.status(400), 'user', {
        ...(await loadUserData(dependencies, request)),
        input: { phone, identityCheck },
        fieldErrors,
      });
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
