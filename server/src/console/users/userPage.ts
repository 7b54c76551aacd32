import type { Response } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { listAccounts } from '../../modules/accounts/repository.js';
import { listAliases } from '../../modules/aliases/repository.js';
import { getPinCounter } from '../../modules/auth/credentialService.js';
import { findLockoutError } from '../../modules/auth/lockout.js';
import {
  findApprovedIdentity,
  listUserKycCases,
} from '../../modules/kyc/repository.js';
import { isUnreachable } from '../../modules/userLifecycle/administrationService.js';
import { getUser } from '../../modules/users/repository.js';
import { loadRequestedPage } from '../../sites/paging.js';
import { renderPage } from '../../sites/rendering.js';
import type { User } from '../../types/user.js';
import { ACTION_LABELS, OUTCOME_LABELS } from '../audit/labels.js';
import { listUserDecisions } from '../audit/listRepository.js';
import { loadDeclarationData } from '../kyc/declaration.js';
import { getUserSummary, listUserTransactions } from './service.js';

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

/** `data` holds a form after its refusal. */
export async function renderUserPage(
  dependencies: Dependencies,
  response: Response,
  userId: string,
  data: object = {}
): Promise<void> {
  const { pool } = dependencies;
  const user = await getUserSummary(dependencies, userId);
  const kycCases = await listUserKycCases(pool, user.id);
  renderPage(response, 'user', {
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
    page: await loadRequestedPage(response.req, (pageRequest) =>
      listUserTransactions(dependencies, user.id, pageRequest)
    ),
    input: {},
    fieldErrors: {},
    ...data,
  });
}
