import type { Schemas } from '../../types/api.js';
import type { Account } from './repository.js';

export function serializeAccount(account: Account): Schemas['LinkedAccount'] {
  return {
    id: account.id,
    bankCode: account.bankCode,
    bankName: account.bankName,
    branchCode: account.branchCode,
    branchName: account.branchName,
    accountType: account.accountType,
    accountNumberLast4: account.accountNumberLast4,
    nickname: account.nickname,
    isDefault: account.isDefault,
    sortOrder: account.sortOrder,
    status: account.status,
    paymentLimitYen: account.paymentLimitYen,
    linkedAt: account.linkedAt?.toISOString() ?? null,
  };
}
