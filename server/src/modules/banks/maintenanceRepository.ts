import {
  executeStatement,
  selectRowsByIds,
  type Queryable,
} from '../../db/queries.js';

export interface MaintenanceWindow {
  bankCode: string;
  startsAt: Date;
  endsAt: Date;
}

/** Lists the windows that have not ended, earliest first. */
export async function listMaintenanceWindows(
  database: Queryable,
  bankCodes: string[],
  now: Date
): Promise<MaintenanceWindow[]> {
  const windows = await selectRowsByIds<MaintenanceWindow>(
    database,
    `SELECT bank_code AS bankCode, starts_at AS startsAt, ends_at AS endsAt
     FROM maintenance_windows WHERE bank_code IN (?) ORDER BY starts_at`,
    bankCodes
  );
  return windows.filter(({ endsAt }) => endsAt > now);
}

export async function upsertMaintenanceWindow(
  database: Queryable,
  { bankCode, startsAt, endsAt }: MaintenanceWindow,
  listedAt: Date
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO maintenance_windows (bank_code, starts_at, ends_at, listed_at) VALUES (?, ?, ?, ?)
     ON DUPLICATE KEY UPDATE listed_at = GREATEST(listed_at, ?)`,
    [bankCode, startsAt, endsAt, listedAt, listedAt]
  );
}

export async function deleteMaintenanceWindows(
  database: Queryable,
  listedBefore: Date
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM maintenance_windows WHERE listed_at < ?',
    [listedBefore]
  );
}
