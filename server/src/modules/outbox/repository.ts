import {
  executeStatement,
  selectRowsByList,
  type Connection,
  type Queryable,
} from '../../db/queries.js';

export type OutboxTask =
  | { type: 'sendSms'; recipient: string; text: string; expiresAtMs: number }
  | { type: 'revokeAuthorization'; linkId: string }
  | { type: 'registerAlias'; aliasId: string }
  | { type: 'deregisterAlias'; aliasId: string };

interface OutboxRow {
  id: number;
  task: OutboxTask;
  attemptCount: number;
}

export async function insertOutboxTask(
  connection: Connection,
  task: OutboxTask,
  runAt: Date
): Promise<void> {
  await executeStatement(
    connection,
    'INSERT INTO outbox_tasks (task, run_at) VALUES (?, ?)',
    [JSON.stringify(task), runAt]
  );
}

export function lockDueOutboxRows(
  connection: Connection,
  taskTypes: string[],
  now: Date
): Promise<OutboxRow[]> {
  return selectRowsByList(
    connection,
    `SELECT id, task, attempt_count AS attemptCount FROM outbox_tasks
     WHERE run_at <= ? AND task->>'$.type' IN (?) ORDER BY run_at LIMIT 100 FOR UPDATE SKIP LOCKED`,
    [now, taskTypes]
  );
}

export async function scheduleOutboxRetry(
  connection: Connection,
  rowId: number,
  runAt: Date
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE outbox_tasks SET run_at = ?, attempt_count = attempt_count + 1 WHERE id = ?',
    [runAt, rowId]
  );
}

export async function deleteOutboxRow(
  database: Queryable,
  rowId: number
): Promise<void> {
  await executeStatement(database, 'DELETE FROM outbox_tasks WHERE id = ?', [
    rowId,
  ]);
}
