import { executeStatement, type Connection } from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export async function saveDeviceToken(
  connection: Connection,
  userId: string,
  { pushToken, platform }: Schemas['DeviceToken']
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO device_tokens (user_id, push_token, platform) VALUES (?, ?, ?) AS new
     ON DUPLICATE KEY UPDATE push_token = new.push_token, platform = new.platform`,
    [userId, pushToken, platform]
  );
}

export async function deleteDeviceToken(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    'DELETE FROM device_tokens WHERE user_id = ?',
    [userId]
  );
}
