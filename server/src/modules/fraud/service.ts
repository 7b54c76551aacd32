import type { Connection } from '../../db/queries.js';
import { addMilliseconds } from '../../time.js';
import type { SubmittedDetails } from '../../types/transaction.js';
import type { User } from '../../types/user.js';
import { isOnNewDevice } from '../users/newDevice.js';
import { getRecentActivity, type FraudFlag } from './repository.js';
import { evaluateFraudRules, FRAUD_THRESHOLDS } from './rules.js';

export async function detectFraud(
  connection: Connection,
  lockedUser: User,
  { amountYen, details }: { amountYen: number; details: SubmittedDetails },
  now: Date
): Promise<FraudFlag[]> {
  if (details.type === 'refund') {
    return [];
  }
  const activity = await getRecentActivity(connection, {
    userId: lockedUser.id,
    countsSince: addMilliseconds(now, -FRAUD_THRESHOLDS.countWindowMs),
    sumsSince: addMilliseconds(now, -FRAUD_THRESHOLDS.sumWindowMs),
  });
  return evaluateFraudRules({
    type: details.type,
    amountYen,
    isNewPayee: details.type === 'transfer' && details.isNewPayee,
    isNewDevice: isOnNewDevice(lockedUser, now),
    activity,
  });
}
