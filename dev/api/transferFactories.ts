import type { Destination, Schemas } from '../../src/types/api';
import { createId, getTimestamp } from './factories';

type AccountDestination = Extract<Destination, { method: 'account' }>;

export function createAccountDestination(
  overrides?: Partial<AccountDestination>
): AccountDestination {
  return {
    method: 'account',
    bankCode: '0001',
    bankName: 'みずほ銀行',
    branchCode: '210',
    branchName: '渋谷支店',
    accountType: 'ordinary',
    accountNumber: '1234567',
    ...overrides,
  };
}

export function createPayee(
  overrides?: Partial<Schemas['Payee']>
): Schemas['Payee'] {
  return {
    id: createId(),
    destination: { method: 'alias', aliasValue: 'hanako@example.com' },
    resolvedName: 'サトウ ハナコ',
    lastUsedAt: getTimestamp(),
    ...overrides,
  };
}
