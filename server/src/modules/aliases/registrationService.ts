import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { GatewayError } from '../../gateways/httpClient.js';
import { addMilliseconds } from '../../time.js';
import { decryptBankToken } from '../accounts/access.js';
import { getAccount } from '../accounts/repository.js';
import { insertOutboxTask } from '../outbox/repository.js';
import { deleteAlias, findAlias, markAliasRegistered } from './repository.js';

export function createConflictError(): ApiError {
  return new ApiError(
    'ALIAS_REGISTERED_ELSEWHERE',
    'Another holder has registered this alias'
  );
}

/** Sends the alias's current state to the transfer network. A conflict deletes the alias. */
export async function registerAlias(
  { pool, config, gateways }: Dependencies,
  aliasId: string
): Promise<{ hasConflict: boolean }> {
  const alias = await findAlias(pool, aliasId);
  if (!alias || alias.isRegistered) {
    return { hasConflict: false };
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
    await deleteAlias(pool, alias.id);
    return { hasConflict: true };
  }
  await markAliasRegistered(pool, alias);
  return { hasConflict: false };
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

/** Registers within the user's request, so that a conflict can be reported. */
export async function attemptRegistration(
  dependencies: Dependencies,
  aliasId: string
): Promise<void> {
  try {
    const { hasConflict } = await registerAlias(dependencies, aliasId);
    if (hasConflict) {
      throw createConflictError();
    }
  } catch (error) {
    if (!(error instanceof GatewayError)) {
      throw error;
    }
    dependencies.logger.warn(
      { error, aliasId },
      'Alias registration is left to the outbox'
    );
  }
}
