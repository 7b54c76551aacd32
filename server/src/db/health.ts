import { DatabaseUnavailableError } from './availability.js';
import type { Pool } from './Pool.js';
import { selectRequiredRow } from './queries.js';

/** Throws `DatabaseUnavailableError` unless the database answers and accepts writes. */
export function assertWritable(pool: Pool): Promise<void> {
  return pool.runWithConnection(async (connection) => {
    // `super_read_only` also sets `read_only`.
    const { readOnly } = await selectRequiredRow<{ readOnly: number }>(
      connection,
      'SELECT @@read_only AS readOnly'
    );
    if (readOnly) {
      throw new DatabaseUnavailableError('The database is read-only');
    }
  });
}
