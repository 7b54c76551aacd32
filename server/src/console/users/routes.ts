import type { Request, Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { listAccounts } from '../../modules/accounts/repository.js';
import { listAliases } from '../../modules/aliases/repository.js';
import { getPinCounter } from '../../modules/auth/credentialService.js';
import { findLockoutError } from '../../modules/auth/lockout.js';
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
import { getUser } from '../../modules/users/repository.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { loadRequestedPage } from '../../sites/paging.js';
import { renderPage } from '../../sites/rendering.js';
import { parseRequiredText } from '../../text/freeText.js';
import type { User } from '../../types/user.js';
import { ACTION_LABELS, OUTCOME_LABELS } from '../audit/labels.js';
import { listUserDecisions } from '../audit/listRepository.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';
import { loadDeclarationData } from '../kyc/declaration.js';
import {
  getUserSummary,
  listUserTransactions,
  searchUsers,
} from './service.js';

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

/** `lockedUntil` is null if only a PIN reset ends the lock. */
function listPinLocks(user: User, now: Date): object[] {
  return (['session', 'signIn'] as const).flatMap((scope) => {
    const counter = getPinCounter(user, scope);
    const code = findLockoutError(counter, now)?.code;
    return code
      ? {
          scope,
          lockedUntil: code === 'PIN_LOCKED' ? counter.lockedUntil : null,
        }
      : [];
  });
}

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
    pinLocks: listPinLocks(
      await getUser(pool, user.id),
      dependencies.clock.now()
    ),
    decisions: await listUserDecisions(pool, user.id),
    actionLabels: ACTION_LABELS,
    outcomeLabels: OUTCOME_LABELS,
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
  async function renderRefusedForm(
    request: Request<{ id: string }>,
    response: Response,
    input: object,
    error: unknown
  ): Promise<void> {
    const fieldErrors = toFieldErrors(error);
    const userData = await loadUserData(dependencies, request);
    renderPage(response.status(400), 'user', {
      ...userData,
      input,
      fieldErrors,
    });
  }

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
      await renderRefusedForm(request, response, { reason }, error);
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
      await renderRefusedForm(
        request,
        response,
        { phone, identityCheck },
        error
      );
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
