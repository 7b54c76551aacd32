import type { Schemas } from '../types/api';

export type DailyLimits = Schemas['DailyLimits'];
export type LimitType = Schemas['LimitType'];

export const LIMIT_FIELDS = {
  payment: 'dailyPaymentLimitYen',
  transfer: 'dailyTransferLimitYen',
} as const;

/** Returns null if there is no limit. */
export function getLimitYen(
  limits: DailyLimits,
  limitType: LimitType
): number | null {
  return limits[LIMIT_FIELDS[limitType]];
}

export function getRemainingYen(
  limits: DailyLimits,
  limitType: LimitType
): number {
  const limitYen = getLimitYen(limits, limitType) ?? Infinity;
  return Math.max(0, limitYen - limits.usedYen[limitType]);
}
