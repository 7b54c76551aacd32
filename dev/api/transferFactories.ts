import type { Destination, PaymentRequest, Schemas } from '../../src/types/api';
import { createId, type Factory, getTimestamp } from './factories';

type AccountDestination = Extract<Destination, { method: 'account' }>;

const REQUEST_LIFETIME_MS = 30 * 24 * 3_600_000;

export const createAccountDestination: Factory<AccountDestination> = (
  overrides
) => ({
  method: 'account',
  bankCode: '0001',
  bankName: 'みずほ銀行',
  branchCode: '210',
  branchName: '渋谷支店',
  accountType: 'ordinary',
  accountNumber: '1234567',
  ...overrides,
});

export const createPayee: Factory<Schemas['Payee']> = (overrides) => ({
  id: createId(),
  destination: { method: 'alias', aliasValue: 'hanako@example.com' },
  resolvedName: 'サトウ ハナコ',
  lastUsedAt: getTimestamp(),
  ...overrides,
});

export const createRequestShare: Factory<Schemas['RequestShare']> = (
  overrides
) => ({
  id: createId(),
  payerName: 'タナカ ユイ',
  amountYen: 3100,
  status: 'paid',
  createdAt: getTimestamp(),
  ...overrides,
});

export const createPaymentRequest: Factory<PaymentRequest> = (overrides) => {
  const id = createId();
  const token = id.padStart(32, 'a');
  return {
    id,
    token,
    url: `https://jikapay.example/r/${token}`,
    status: 'open',
    accountId: 'main',
    requesterName: 'ヤマダ タロウ',
    amountYen: null,
    shareCount: null,
    message: '',
    shares: [],
    createdAt: getTimestamp(),
    expiresAt: getTimestamp(REQUEST_LIFETIME_MS),
    ...overrides,
  };
};
