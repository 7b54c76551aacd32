import { DAY_MS, HOUR_MS } from '../../time.js';
import type { FraudAction, FraudFlag, RecentActivity } from './repository.js';

export const FRAUD_THRESHOLDS = {
  countWindowMs: HOUR_MS,
  sumWindowMs: DAY_MS,
  /** How long a payee counts as new. */
  newAgeMs: DAY_MS,
  maxPaymentAndTransferCount: 10,
  maxTaxPaymentCount: 30,
  velocityBlockFactor: 2,
  newPayeeYen: 50_000,
  newDeviceYen: 30_000,
};

interface FraudInput {
  type: 'payment' | 'transfer' | 'taxPayment';
  amountYen: number;
  isNewPayee: boolean;
  isNewDevice: boolean;
  /** Excludes the transaction that is being evaluated. */
  activity: RecentActivity;
}

function evaluateVelocity({ type, activity }: FraudInput): FraudAction {
  const [count, maxCount] =
    type === 'taxPayment'
      ? [activity.taxPaymentCount + 1, FRAUD_THRESHOLDS.maxTaxPaymentCount]
      : [
          activity.paymentAndTransferCount + 1,
          FRAUD_THRESHOLDS.maxPaymentAndTransferCount,
        ];
  if (count > maxCount * FRAUD_THRESHOLDS.velocityBlockFactor) {
    return 'block';
  }
  return count > maxCount ? 'hold' : 'allow';
}

function evaluateNewPayee({
  amountYen,
  isNewPayee,
  isNewDevice,
  activity,
}: FraudInput): FraudAction {
  if (
    !isNewPayee ||
    activity.newPayeeYen + amountYen < FRAUD_THRESHOLDS.newPayeeYen
  ) {
    return 'allow';
  }
  return isNewDevice ? 'block' : 'hold';
}

function evaluateNewDevice({
  type,
  amountYen,
  isNewDevice,
  activity,
}: FraudInput): FraudAction {
  if (!isNewDevice || type === 'taxPayment') {
    return 'allow';
  }
  return activity.paymentAndTransferYen + amountYen >=
    FRAUD_THRESHOLDS.newDeviceYen
    ? 'hold'
    : 'allow';
}

/** Returns one flag for each rule that fired. */
export function evaluateFraudRules(input: FraudInput): FraudFlag[] {
  const results: FraudFlag[] = [
    { rule: 'velocity', action: evaluateVelocity(input) },
    { rule: 'newPayee', action: evaluateNewPayee(input) },
    { rule: 'newDevice', action: evaluateNewDevice(input) },
  ];
  return results.filter(({ action }) => action !== 'allow');
}

export function getStrictestAction(flags: FraudFlag[]): FraudAction {
  if (flags.some(({ action }) => action === 'block')) {
    return 'block';
  }
  return flags.length > 0 ? 'hold' : 'allow';
}

export function isWithinNewAge(date: Date, now: Date): boolean {
  return now.getTime() - date.getTime() < FRAUD_THRESHOLDS.newAgeMs;
}
