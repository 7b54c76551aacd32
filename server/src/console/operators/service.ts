import { encryptData, generateId } from '../../crypto.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { Role } from '../../types/role.js';
import { recordAccessChange } from '../audit/service.js';
import { hashPassword, type OperatorCredentials } from './credentials.js';
import {
  findOperatorByUsername,
  insertOperator,
  markOperatorDisabled,
  updateOperatorRole,
} from './repository.js';

/** Returns false if an operator who is not disabled has the username. */
export async function createOperator(
  { pool, config, clock }: Dependencies,
  { username, password, totpSecret }: OperatorCredentials,
  role: Role = 'administrator'
): Promise<boolean> {
  const operator = {
    id: generateId(),
    username,
    role,
    passwordHash: await hashPassword(password),
    encryptedTotpSecret: encryptData(config, totpSecret),
    createdAt: clock.now(),
  };
  return runInTransaction(pool, async (connection) => {
    if (!(await insertOperator(connection, operator))) {
      return false;
    }
    await recordAccessChange(
      connection,
      { operatorId: operator.id, ipAddress: null },
      'createOperator',
      operator.createdAt,
      { detail: role }
    );
    return true;
  });
}

/** Applies to the operator's open sessions too. Returns false if `username` is unknown. */
export function changeOperatorRole(
  { pool, clock }: Dependencies,
  username: string,
  role: Role
): Promise<boolean> {
  return runInTransaction(pool, async (connection) => {
    const operator = await findOperatorByUsername(connection, username);
    if (operator) {
      const actor = { operatorId: operator.id, ipAddress: null };
      await updateOperatorRole(connection, operator.id, role);
      await recordAccessChange(connection, actor, 'changeRole', clock.now(), {
        detail: role,
      });
    }
    return operator !== undefined;
  });
}

/** Ends the operator's sessions and refuses later sign-ins. Returns false if `username` is unknown. */
export function disableOperator(
  { pool, clock }: Dependencies,
  username: string
): Promise<boolean> {
  return runInTransaction(pool, async (connection) => {
    const operator = await findOperatorByUsername(connection, username);
    if (!operator) {
      return false;
    }
    const now = clock.now();
    await markOperatorDisabled(connection, operator.id, now);
    await recordAccessChange(
      connection,
      { operatorId: operator.id, ipAddress: null },
      'disableOperator',
      now
    );
    return true;
  });
}
