import type {
  LinkedAccount,
  Schemas,
  TransactionOfType,
} from '../../src/types/api';
import type { StoredSubmission } from '../../src/types/submission';

export type Factory<Value> = (overrides?: Partial<Value>) => Value;

const PRESENT_CODE_LIFETIME_MS = 5 * 60_000;

let latestId = 0;

export function createId(): string {
  return String(++latestId);
}

export function getTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export const createAccount: Factory<LinkedAccount> = (overrides) => ({
  id: createId(),
  bankCode: '0001',
  bankName: 'みずほ銀行',
  branchCode: '001',
  branchName: '東京営業部',
  accountType: 'ordinary',
  accountNumberLast4: '4567',
  nickname: '',
  isDefault: false,
  sortOrder: 0,
  status: 'active',
  paymentLimitYen: 500_000,
  linkedAt: getTimestamp(),
  ...overrides,
});

export const createKycCase: Factory<Schemas['KycCase']> = (overrides) => ({
  id: createId(),
  status: 'pending',
  method: 'photos',
  documentType: 'driversLicense',
  rejectReason: null,
  submittedAt: getTimestamp(),
  decidedAt: null,
  ...overrides,
});

export const createTaxSlip: Factory<Schemas['TaxSlip']> = (overrides) => ({
  taxType: 'lightVehicle',
  includesCityPlanningTax: false,
  municipalityCode: '141003',
  municipalityName: '横浜市',
  paymentNumber: '12345678901234567890',
  fiscalYear: 2026,
  period: '00',
  dueDate: '2026-06-01',
  amountYen: 10_800,
  ...overrides,
});

export const createSavedTaxSlip: Factory<Schemas['SavedTaxSlip']> = (
  overrides
) => {
  const id = createId();
  return {
    ...createTaxSlip(),
    id,
    qrPayload: `slip-${id}`,
    isPaymentPending: false,
    ...overrides,
  };
};

export function createPresentCode(
  accountId: string,
  clockOffsetMs: number
): Schemas['PresentCode'] {
  const id = createId();
  return {
    id,
    accountId,
    token: id.padStart(20, '0'),
    issuedAt: getTimestamp(clockOffsetMs),
    expiresAt: getTimestamp(clockOffsetMs + PRESENT_CODE_LIFETIME_MS),
  };
}

export const createMonthlyTotal: Factory<Schemas['MonthlyTotal']> = (
  overrides
) => ({
  month: '2026-05',
  spentYen: 0,
  spentYenByType: { payment: 0, transfer: 0, taxPayment: 0 },
  receivedYen: 0,
  ...overrides,
});

function createTransactionBase(): Schemas['TransactionBase'] {
  const id = createId();
  return {
    id,
    transactionNumber: id.padStart(12, '0'),
    idempotencyKey: null,
    status: 'completed',
    isUnderReview: false,
    reviewExpiresAt: null,
    amountYen: 1200,
    accountId: 'main',
    bankName: 'みずほ銀行',
    accountNumberLast4: '4567',
    failureCode: null,
    failureMessage: null,
    createdAt: getTimestamp(),
    completedAt: null,
  };
}

export const createListedMerchant: Factory<Schemas['ListedMerchant']> = (
  overrides
) => ({
  id: createId(),
  storeName: 'Komugi Bakery',
  category: 'grocery',
  address: '東京都千代田区内神田1-2-3',
  isNew: false,
  ...overrides,
});

export const createPayment: Factory<TransactionOfType<'payment'>> = (
  overrides
) => ({
  ...createTransactionBase(),
  type: 'payment',
  mode: 'scan',
  merchantCode: 'bakery',
  storeName: 'Komugi Bakery',
  category: 'grocery',
  presentCodeId: null,
  refundedYen: 0,
  refunds: [],
  ...overrides,
});

export const createTransfer: Factory<TransactionOfType<'transfer'>> = (
  overrides
) => ({
  ...createTransactionBase(),
  type: 'transfer',
  destination: { method: 'alias', aliasValue: 'hanako@example.com' },
  resolvedName: 'サトウ ハナコ',
  message: '',
  ...overrides,
});

export const createIncomingTransfer: Factory<
  TransactionOfType<'incomingTransfer'>
> = (overrides) => ({
  ...createTransactionBase(),
  type: 'incomingTransfer',
  senderName: 'タナカ ユイ',
  message: '',
  ...overrides,
});

export const createTaxPayment: Factory<TransactionOfType<'taxPayment'>> = (
  overrides
) => ({
  ...createTransactionBase(),
  ...createTaxSlip(),
  type: 'taxPayment',
  receiptNo: 'R-0001',
  ...overrides,
});

export const createStoredSubmission: Factory<StoredSubmission> = (
  overrides
) => ({
  idempotencyKey: 'key',
  createdAt: getTimestamp(),
  state: 'sending',
  type: 'payment',
  title: 'Komugi Bakery',
  counterpartyKey: 'bakery',
  amountYen: 1200,
  accountId: 'main',
  bankName: 'みずほ銀行',
  accountNumberLast4: '4567',
  ...overrides,
});
