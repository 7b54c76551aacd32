import { generateId } from '../../crypto.js';
import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type {
  AccessAction,
  Actor,
  AuditAction,
  AuditEntry,
} from '../../types/audit.js';
import { insertAuditEntry, updateAuditOutcome } from './repository.js';

const MAX_TARGET_ID_LENGTH = 36;

interface AuditedAction<Result> {
  action: AuditAction;
  targetId: string;
  detail?: string;
  /** Returns false or undefined, or throws an `ApiError`, if it changed nothing. */
  execute(): Promise<Result>;
  /** Tests for a result in which the server decided against the operator. */
  isRefused?(result: Result): boolean;
}

/**
 * Commits the audit entry before the action starts. A crash can therefore leave
 * an entry whose outcome is `unknown`, but never an action without an entry.
 */
export async function runAuditedAction<Result>(
  { pool, clock }: Dependencies,
  actor: Actor,
  { action, targetId, detail, execute, isRefused }: AuditedAction<Result>
): Promise<Result> {
  const id = generateId();
  await insertAuditEntry(pool, {
    ...actor,
    id,
    action,
    // `execute` has not validated the id yet.
    targetId: targetId.slice(0, MAX_TARGET_ID_LENGTH),
    detail: detail ?? null,
    outcome: 'unknown',
    createdAt: clock.now(),
  });
  try {
    const result = await execute();
    const outcome = result ? 'applied' : 'unchanged';
    await updateAuditOutcome(
      pool,
      id,
      isRefused?.(result) ? 'refused' : outcome
    );
    return result;
  } catch (error) {
    if (error instanceof ApiError) {
      await updateAuditOutcome(pool, id, 'unchanged');
    }
    throw error;
  }
}

/** Inserts an entry about the operator's own access. */
export function recordAccessChange(
  database: Queryable,
  actor: Actor,
  action: AccessAction,
  now: Date,
  {
    outcome = 'applied',
    detail = null,
  }: Partial<Pick<AuditEntry, 'outcome' | 'detail'>> = {}
): Promise<void> {
  return insertAuditEntry(database, {
    ...actor,
    id: generateId(),
    action,
    targetId: actor.operatorId ?? '',
    detail,
    outcome,
    createdAt: now,
  });
}
