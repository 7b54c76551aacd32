import type { ErrorCode } from '../../errors.js';
import type { Schemas } from '../../types/api.js';
import type { Transaction } from '../../types/transaction.js';
import type { User } from '../../types/user.js';
import type { Account } from '../accounts/repository.js';
import { getPinCounter } from '../auth/credentialService.js';
import { findLockoutError } from '../auth/lockout.js';

interface Refusal {
  code: ErrorCode & Schemas['FailureCode'];
  message: string;
}

/** Returns the reason why `account` cannot be debited now, if there is one. */
export function findRefusal(
  { user, account }: { user: User; account: Account },
  { amountYen, details }: Pick<Transaction, 'amountYen' | 'details'>,
  now: Date
): Refusal | undefined {
  // A refund is owed even to a deleted user or a removed account.
  if (details.type === 'refund') {
    return undefined;
  }
  if (user.status !== 'active') {
    return {
      code: 'USER_SUSPENDED',
      message: `The user's status is "${user.status}"`,
    };
  }
  if (findLockoutError(getPinCounter(user, 'session'), now)) {
    return { code: 'PIN_LOCKED', message: 'The user is locked out' };
  }
  if (account.status !== 'active') {
    return {
      code: 'ACCOUNT_NOT_ACTIVE',
      message: `Account ${account.id} has the status "${account.status}"`,
    };
  }
  if (
    details.type === 'payment' &&
    amountYen > (account.paymentLimitYen ?? 0)
  ) {
    return {
      code: 'BANK_LIMIT_EXCEEDED',
      message: `amountYen ${amountYen} exceeds the bank's limit of ${account.paymentLimitYen}`,
    };
  }
  return undefined;
}
