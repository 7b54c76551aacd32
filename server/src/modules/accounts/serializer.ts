import type { Schemas } from '../../types/api.js';
import type { MaintenanceWindow } from '../banks/maintenanceRepository.js';
import type { Account } from './repository.js';

export function serializeAccount(
  account: Account,
  maintenanceWindows: MaintenanceWindow[]
): Schemas['LinkedAccount'] {
  const nextWindow = maintenanceWindows.find(
    ({ bankCode }) => bankCode === account.bankCode
  );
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
    maintenance: nextWindow && {
      startsAt: nextWindow.startsAt.toISOString(),
      endsAt: nextWindow.endsAt.toISOString(),
    },
  };
}
