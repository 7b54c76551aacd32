import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { GatewayError } from '../../gateways/httpClient.js';
import { addMilliseconds } from '../../time.js';
import { decryptBankToken } from '../accounts/access.js';
import { getAccount } from '../accounts/repository.js';
import { insertOutboxTask } from '../outbox/repository.js';
import { enqueueSms } from '../sms/service.js';
import { runWithUserLock } from '../users/service.js';
import {
  deleteAlias,
  findAlias,
  listAliases,
  listReachableAliases,
  markAliasRegistered,
  updateAliasAccount,
  type Alias,
} from './repository.js';

export function createConflictError(): ApiError {
  return new ApiError(
    'ALIAS_REGISTERED_ELSEWHERE',
    'Another holder has registered this alias'
  );
}

/** Sends the alias's current state to the transfer network. */
async function registerAlias(
  { pool, config, gateways }: Dependencies,
  aliasId: string
): Promise<{ conflictingAlias?: Alias }> {
  const alias = await findAlias(pool, aliasId);
  if (!alias || alias.isRegistered) {
    return {};
  }
  const { status } = await gateways.transfer.registerAlias(alias.id, {
    value: alias.value,
    holderId: alias.userId,
    bankToken: decryptBankToken(
      config,
      await getAccount(pool, alias.accountId)
    ),
    version: alias.version,
  });
  if (status === 'conflict') {
    return { conflictingAlias: alias };
  }
  await markAliasRegistered(pool, alias);
  return {};
}

/** Queues the retry that takes over if `attemptRegistration` gets no response. */
export function enqueueRegistration(
  { config, clock }: Dependencies,
  connection: Connection,
  aliasId: string
): Promise<void> {
  const runAt = addMilliseconds(clock.now(), config.GATEWAY_TIMEOUT_MS);
  return insertOutboxTask(
    connection,
    { type: 'registerAlias', aliasId },
    runAt
  );
}

/** Queues the account's aliases for registration with its new bank token. */
export async function renewRegistrations(
  connection: Connection,
  { userId, accountId }: Pick<Alias, 'userId' | 'accountId'>,
  now: Date
): Promise<void> {
  for (const alias of await listAliases(connection, userId)) {
    if (alias.accountId === accountId) {
      await updateAliasAccount(connection, alias.id, accountId);
      await insertOutboxTask(
        connection,
        { type: 'registerAlias', aliasId: alias.id },
        now
      );
    }
  }
}

/** The outbox repeats a call that fails at the gateway. */
async function ignoreGatewayError(
  { logger }: Dependencies,
  callGateway: () => Promise<unknown>
): Promise<void> {
  try {
    await callGateway();
  } catch (error) {
    if (!(error instanceof GatewayError)) {
      throw error;
    }
    logger.warn({ error }, 'An alias change is left to the outbox');
  }
}

/** Registers within the user's request, so that a conflict can be reported. */
export function attemptRegistration(
  dependencies: Dependencies,
  aliasId: string
): Promise<void> {
  return ignoreGatewayError(dependencies, async () => {
    const { conflictingAlias } = await registerAlias(dependencies, aliasId);
    if (conflictingAlias) {
      await deleteAlias(dependencies.pool, aliasId);
      throw createConflictError();
    }
  });
}

export async function completeDeregistration(
  { pool, gateways }: Dependencies,
  aliasId: string
): Promise<void> {
  await gateways.transfer.deregisterAlias(aliasId);
  await deleteAlias(pool, aliasId);
}

/** Deregisters within the user's request, so that its response usually lists no alias as being removed. */
export async function attemptDeregistrations(
  dependencies: Dependencies,
  userId: string
): Promise<void> {
  const aliases = await listReachableAliases(dependencies.pool, userId);
  await ignoreGatewayError(dependencies, async () => {
    for (const alias of aliases.filter(({ isRemoving }) => isRemoving)) {
      await completeDeregistration(dependencies, alias.id);
    }
  });
}

/** Registers from the outbox. No request is waiting, so a conflict is reported by SMS. */
export async function retryRegistration(
  dependencies: Dependencies,
  aliasId: string
): Promise<void> {
  const { conflictingAlias } = await registerAlias(dependencies, aliasId);
  if (!conflictingAlias) {
    return;
  }
  await runWithUserLock(
    dependencies,
    conflictingAlias.userId,
    async (connection, user) => {
      await deleteAlias(connection, aliasId);
      await enqueueSms(
        connection,
        user,
        'aliasConflict',
        dependencies.clock.now()
      );
    }
  );
}
