import { encryptData } from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { toZenginKana } from '../../text/kana.js';
import type { GatewaySchemas } from '../../types/gateway.js';
import {
  getAccount,
  listAccounts,
  updateAccount,
  updateBankToken,
  type Account,
} from '../accounts/repository.js';
import { recordActivity } from '../activities/repository.js';
import { renewRegistrations } from '../aliases/registrationService.js';
import { insertEvent } from '../events/repository.js';
import { hasOperatorConfirmedKana } from '../kyc/repository.js';
import { getApprovedIdentity, requestReview } from '../kyc/service.js';
import { insertOutboxTask } from '../outbox/repository.js';
import { runWithUserLock } from '../users/service.js';
import {
  findLink,
  listOpenLinks,
  updateLinkStatus,
  type AccountLink,
} from './repository.js';

type Consent = GatewaySchemas['Consent'];
type FailureStatus = Exclude<AccountLink['status'], 'pending' | 'linked'>;

async function closeLink(
  connection: Connection,
  linkId: string,
  status: FailureStatus,
  now: Date
): Promise<void> {
  await updateLinkStatus(connection, linkId, status);
  await insertOutboxTask(
    connection,
    { type: 'revokeAuthorization', linkId },
    now
  );
}

export async function revokeOpenLinks(
  connection: Connection,
  accountId: string,
  now: Date
): Promise<void> {
  for (const link of await listOpenLinks(connection, accountId)) {
    await closeLink(connection, link.id, 'expired', now);
  }
}

/** Frees the slot. An account that was linked before stays listed, as `suspended`. */
export function deactivateAccount(
  connection: Connection,
  account: Account
): Promise<void> {
  return updateAccount(connection, account, {
    status: account.linkedAt ? 'suspended' : 'removed',
  });
}

async function failLink(
  connection: Connection,
  link: AccountLink,
  status: FailureStatus,
  now: Date
): Promise<void> {
  await closeLink(connection, link.id, status, now);
  await deactivateAccount(
    connection,
    await getAccount(connection, link.accountId)
  );
  await insertEvent(connection, {
    userId: link.userId,
    type: link.status === 'linked' ? 'accountSuspended' : 'accountLinkFailed',
    createdAt: now,
  });
}

async function applyConsent(
  { config, clock }: Dependencies,
  connection: Connection,
  link: AccountLink,
  consent: Consent
): Promise<void> {
  const now = clock.now();
  const identity = await getApprovedIdentity(connection, link.userId);
  const isSameHolder =
    toZenginKana(consent.holderNameKana) ===
      toZenginKana(identity.fullNameKana) &&
    consent.holderBirthDate === identity.birthDate;
  if (!isSameHolder) {
    await failLink(connection, link, 'holderMismatch', now);
    return;
  }
  // A card has no kana, so someone must confirm that the typed one is the user's.
  if (
    !consent.isApplicantMatched &&
    !(await hasOperatorConfirmedKana(connection, link.userId))
  ) {
    await requestReview(connection, identity, 'kanaConfirmation', now);
    await failLink(connection, link, 'kanaUnconfirmed', now);
    return;
  }

  const account = await getAccount(connection, link.accountId);
  const accounts = await listAccounts(connection, link.userId);
  await updateAccount(connection, account, {
    status: 'active',
    isDefault:
      account.isDefault || !accounts.some(({ isDefault }) => isDefault),
    paymentLimitYen: consent.paymentLimitYen,
    linkedAt: now,
  });
  await updateBankToken(
    connection,
    account.id,
    encryptData(config, consent.bankToken)
  );
  await updateLinkStatus(connection, link.id, 'linked');
  await renewRegistrations(connection, link, now);
  await recordActivity(
    connection,
    link.userId,
    { type: 'accountLinked', bankName: account.bankName },
    now
  );
  await insertEvent(connection, {
    userId: link.userId,
    type: 'accountLinked',
    createdAt: now,
  });
}

/** Runs `callback` under the user lock, with the link's current state. */
function runWithLink(
  dependencies: Dependencies,
  { id, userId }: AccountLink,
  callback: (
    connection: Connection,
    link: AccountLink | undefined
  ) => Promise<void>
): Promise<void> {
  return runWithUserLock(dependencies, userId, async (connection) => {
    await callback(connection, await findLink(connection, id));
  });
}

/** Asks the bank for the decision on a pending link and applies it. An undecided link expires. */
export async function refreshLink(
  dependencies: Dependencies,
  pendingLink: AccountLink
): Promise<void> {
  const { gateways, logger, clock } = dependencies;
  const authorization = await gateways.bank
    .getAuthorization(pendingLink.id)
    .catch((error: unknown) => {
      logger.warn(
        { error, linkId: pendingLink.id },
        'Authorization inquiry failed'
      );
      return undefined;
    });

  await runWithLink(dependencies, pendingLink, async (connection, link) => {
    const now = clock.now();
    if (link?.status !== 'pending') {
      return;
    }
    if (authorization?.status === 'approved') {
      await applyConsent(dependencies, connection, link, authorization);
    } else if (authorization?.status === 'refused') {
      await failLink(connection, link, 'refused', now);
    } else if (link.expiresAt <= now) {
      await failLink(connection, link, 'expired', now);
    }
  });
}

export async function getLinkResult(
  dependencies: Dependencies,
  userId: string,
  linkId: string
): Promise<AccountLink> {
  const link = await findLink(dependencies.pool, linkId);
  if (link?.userId !== userId) {
    throw createNotFoundError('Account link', linkId);
  }
  if (link.status !== 'pending') {
    return link;
  }
  await refreshLink(dependencies, link);
  return (await findLink(dependencies.pool, linkId)) ?? link;
}

/** Suspends the link's account. It also fails a link whose consent has not been read yet. */
export async function applyConsentRevocation(
  dependencies: Dependencies,
  linkId: string
): Promise<void> {
  const revokedLink = await findLink(dependencies.pool, linkId);
  if (!revokedLink) {
    return;
  }
  await runWithLink(dependencies, revokedLink, async (connection, link) => {
    if (link?.status === 'linked' || link?.status === 'pending') {
      await failLink(connection, link, 'refused', dependencies.clock.now());
    }
  });
}
