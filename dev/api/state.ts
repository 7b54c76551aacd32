import { RefusalError } from '../../src/api/errors';
import type {
  ErrorCode,
  LinkedAccount,
  Schemas,
  Transaction,
  User,
} from '../../src/types/api';
import {
  createAccount,
  createKycCase,
  createTaxSlip,
  getTimestamp,
} from './factories';

/** One user's records, and the results that lookups return. Callers change it directly. */
export interface FakeApiState {
  user: User;
  accounts: LinkedAccount[];
  activities: Schemas['Activity'][];
  announcements: Schemas['Announcement'][];
  claims: Schemas['Claim'][];
  inboxEvents: Schemas['InboxEvent'][];
  aliases: Schemas['ReceiveAlias'][];
  banks: Schemas['Bank'][];
  monthlyTotals: Schemas['MonthlyTotal'][];
  accountTotals: Schemas['AccountTotals'];
  /** ASCII only. */
  exportedCsv: string;
  listedMerchants: Schemas['ListedMerchant'][];
  payees: Schemas['Payee'][];
  payeeReminders: Schemas['PayeeReminder'][];
  paymentRequests: Schemas['PaymentRequest'][];
  presentCodes: Schemas['PresentCode'][];
  savedTaxSlips: Schemas['SavedTaxSlip'][];
  /** Newest first. */
  transactions: Transaction[];
  accountLink: Schemas['AccountLink'];
  dailyLimits: Schemas['DailyLimits'];
  pinResetRequest?: Schemas['Alerts']['pinResetRequest'];
  kycCase: Schemas['KycCase'];
  kycMethods: Schemas['KycMethod'][];
  profile: Schemas['Profile'];
  merchant: Schemas['ResolvedMerchant'];
  pinReset: Schemas['PinReset'];
  recipient: Schemas['Recipient'];
  signInProgress: Schemas['SignInProgress'];
  taxSlip: Schemas['ResolvedTaxSlip'];
  taxSlipMatches: Schemas['TaxSlipMatch'][];
  biometricSecret: string;
  /** Overrides the fields of each submitted transaction, which otherwise completes. */
  submissionOutcome: Partial<Schemas['TransactionBase']>;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
}

/** Returns an approved user with two accounts and no transactions. */
export function createInitialState(): FakeApiState {
  return {
    user: {
      id: 'user',
      phone: '+819011110001',
      phoneVerified: true,
      kycStatus: 'approved',
      kycRejectReason: null,
      biometricEnabled: false,
      language: 'en',
      createdAt: getTimestamp(),
    },
    accounts: [
      createAccount({ id: 'main', nickname: 'Everyday', isDefault: true }),
      createAccount({ id: 'second', nickname: 'Travel' }),
    ],
    activities: [],
    announcements: [],
    claims: [],
    inboxEvents: [],
    aliases: [],
    banks: [
      { bankCode: '0005', bankName: '三菱UFJ銀行' },
      { bankCode: '9900', bankName: 'ゆうちょ銀行' },
    ],
    monthlyTotals: [],
    accountTotals: { month: '2026-05', items: [] },
    exportedCsv: 'Date\r\n2026/05/15\r\n',
    listedMerchants: [],
    payees: [],
    payeeReminders: [],
    paymentRequests: [],
    presentCodes: [],
    savedTaxSlips: [],
    transactions: [],
    accountLink: {
      id: 'link',
      accountId: 'second',
      status: 'pending',
      authorizationUrl: 'https://bank.example/authorize',
    },
    dailyLimits: {
      dailyPaymentLimitYen: null,
      dailyTransferLimitYen: null,
      usedYen: { payment: 0, transfer: 0 },
      scheduledChanges: [],
    },
    kycCase: createKycCase({ status: 'approved' }),
    kycMethods: ['card', 'photos'],
    profile: {
      fullName: '山田 太郎',
      fullNameKana: 'ヤマダ タロウ',
      birthDate: '1990-04-05',
      postalCode: '2310005',
      address: '神奈川県横浜市中区本町1-2-3',
      declaration: null,
    },
    merchant: {
      merchantCode: 'bakery',
      storeName: 'Komugi Bakery',
      category: 'grocery',
    },
    pinReset: { method: 'identityCase', status: 'none', rejectReason: null },
    recipient: {
      recipientId: 'recipient',
      resolvedName: 'サトウ ハナコ',
      previousName: null,
      lastTransfer: null,
      destination: { method: 'alias', aliasValue: 'hanako@example.com' },
    },
    signInProgress: { token: 'fake-session-token', nextStep: 'verifyPin' },
    taxSlip: { ...createTaxSlip(), isPastDue: false },
    taxSlipMatches: [],
    biometricSecret: 'fake-biometric-secret',
    submissionOutcome: {},
    clockOffsetMs: 0,
  };
}

/** Throws a 404 refusal with `code` if `record` is undefined. */
export function requireRecord<Value>(
  record: Value | undefined,
  code: ErrorCode = 'NOT_FOUND'
): Value {
  if (record === undefined) {
    throw new RefusalError(404, { code, message: 'No such record' });
  }
  return record;
}

export function getById<Value extends { id: string }>(
  records: Value[],
  id: string
): Value {
  return requireRecord(records.find((record) => record.id === id));
}

export function createPage<Item>(items: Item[]): {
  items: Item[];
  nextCursor: null;
} {
  return { items, nextCursor: null };
}
