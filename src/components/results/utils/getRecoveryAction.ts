import type { Schemas } from '../../../types/api';

type RecoveryAction = 'otherAccount' | 'retry' | 'support' | 'none';

const RECOVERY_ACTIONS: Record<Schemas['FailureCode'], RecoveryAction> = {
  INSUFFICIENT_FUNDS: 'otherAccount',
  BANK_LIMIT_EXCEEDED: 'otherAccount',
  BANK_UNAVAILABLE: 'otherAccount',
  CONSENT_REVOKED: 'otherAccount',
  ACCOUNT_NOT_ACTIVE: 'otherAccount',
  DECLINED: 'otherAccount',
  NOT_RECEIVED: 'retry',
  REVIEW_EXPIRED: 'retry',
  FRAUD_BLOCKED: 'support',
  REVIEW_DECLINED: 'support',
  USER_SUSPENDED: 'support',
  RECIPIENT_UNAVAILABLE: 'none',
  TAX_SLIP_ALREADY_PAID: 'none',
  TAX_SLIP_REFUSED: 'none',
  CANCELLED: 'none',
  PIN_LOCKED: 'none',
};

/** Returns the next step that the result screen offers after a failure. */
export function getRecoveryAction(
  failureCode: Schemas['FailureCode']
): RecoveryAction {
  return RECOVERY_ACTIONS[failureCode];
}
