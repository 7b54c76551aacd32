import type { Queryable } from '../../db/queries.js';
import { getJapanDayStart } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import type { Transaction } from '../../types/transaction.js';
import {
  findDailyLimit,
  sumUsedYen,
  type DailyLimit,
  type LimitKey,
} from './repository.js';

export const LIMIT_TYPES = ['payment', 'transfer'] as const;

export function createUnscheduledLimit(limitYen: number | null): DailyLimit {
  return { limitYen, raisedLimitYen: null, raiseEffectiveAt: null };
}

/** A raise whose time has come is applied when it is read, so no job is needed. */
export async function getCurrentLimit(
  database: Queryable,
  key: LimitKey,
  now: Date
): Promise<DailyLimit> {
  const limit =
    (await findDailyLimit(database, key)) ?? createUnscheduledLimit(null);
  return limit.raiseEffectiveAt && limit.raiseEffectiveAt <= now
    ? createUnscheduledLimit(limit.raisedLimitYen)
    : limit;
}

export async function getDailyLimits(
  database: Queryable,
  userId: string,
  now: Date
): Promise<Schemas['DailyLimits']> {
  const paymentKey: LimitKey = { userId, limitType: 'payment' };
  const transferKey: LimitKey = { userId, limitType: 'transfer' };
  const limits = {
    payment: await getCurrentLimit(database, paymentKey, now),
    transfer: await getCurrentLimit(database, transferKey, now),
  };
  return {
    dailyPaymentLimitYen: limits.payment.limitYen,
    dailyTransferLimitYen: limits.transfer.limitYen,
    usedYen: {
      payment: await sumUsedYen(database, paymentKey, getJapanDayStart(now)),
      transfer: await sumUsedYen(database, transferKey, getJapanDayStart(now)),
    },
    scheduledChanges: LIMIT_TYPES.flatMap((limitType) => {
      const { raisedLimitYen: limitYen, raiseEffectiveAt } = limits[limitType];
      return raiseEffectiveAt
        ? { limitType, limitYen, effectiveAt: raiseEffectiveAt.toISOString() }
        : [];
    }),
  };
}

/** Call it under the user lock, before the transaction is inserted. */
export async function findDailyLimitRefusal(
  database: Queryable,
  {
    userId,
    amountYen,
    details,
  }: Pick<Transaction, 'userId' | 'amountYen' | 'details'>,
  now: Date
): Promise<{ code: 'DAILY_LIMIT_EXCEEDED'; message: string } | undefined> {
  if (details.type !== 'payment' && details.type !== 'transfer') {
    return undefined;
  }
  const key = { userId, limitType: details.type };
  const { limitYen } = await getCurrentLimit(database, key, now);
  if (limitYen === null) {
    return undefined;
  }
  const usedYen = await sumUsedYen(database, key, getJapanDayStart(now));
  return usedYen + amountYen > limitYen
    ? {
        code: 'DAILY_LIMIT_EXCEEDED',
        message: `amountYen ${amountYen} exceeds the daily limit of ${limitYen}, of which ${usedYen} is used`,
      }
    : undefined;
}
