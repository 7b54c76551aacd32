import { array, boolean, lazy, number, object, string } from 'yup';
import type { Language, Schemas, Transaction } from '../types/api';

// The API records in the persisted query cache. A field that a release adds to
// one of them gets a `default` here, which migrates what earlier releases stored.

const text = string().defined();
const nullableText = string().nullable().defined();
const integer = number().integer().defined();
const flag = boolean().defined();
const accountType = string<Schemas['AccountType']>().defined();

export const userSchema = object({
  id: text,
  phone: text,
  phoneVerified: flag,
  kycStatus: string<Schemas['KycStatus']>().defined(),
  kycRejectReason: nullableText,
  biometricEnabled: flag,
  pinLock: object({ endsAt: nullableText }).default(undefined),
  language: string<Language>().defined(),
  createdAt: text,
});

export const accountSchema = object({
  id: text,
  bankCode: text,
  bankName: text,
  branchCode: text,
  branchName: text,
  accountType,
  accountNumberLast4: text,
  nickname: text,
  isDefault: flag,
  sortOrder: integer,
  status: string<Schemas['LinkedAccount']['status']>().defined(),
  paymentLimitYen: integer.nullable(),
  linkedAt: nullableText,
  maintenance: object({ startsAt: text, endsAt: text }).default(undefined),
});

export const aliasSchema = object({
  id: text,
  kind: string<Schemas['AliasKind']>().defined(),
  value: text,
  accountId: text,
  verified: flag,
  isRemoving: flag.default(false),
});

const DESTINATION_SCHEMAS = {
  alias: object({ method: string<'alias'>().defined(), aliasValue: text }),
  account: object({
    method: string<'account'>().defined(),
    bankCode: text,
    bankName: text,
    branchCode: text,
    branchName: text,
    accountType,
    accountNumber: text,
  }),
  providerId: object({
    method: string<'providerId'>().defined(),
    providerCode: text,
    providerName: text,
    providerUserId: text,
  }),
  request: object({
    method: string<'request'>().defined(),
    requestToken: text,
  }),
};

const destinationSchema = lazy(
  ({ method }: Schemas['Destination']) => DESTINATION_SCHEMAS[method]
);

export const payeeSchema = object({
  id: text,
  destination: destinationSchema,
  resolvedName: text,
  lastUsedAt: text,
});

export const payeeReminderSchema = object({
  payeeId: text,
  destination: destinationSchema,
  resolvedName: text,
  dayOfMonth: integer,
  accountId: text,
  amountYen: integer,
  message: text,
});

const taxSlipSchema = object({
  taxType: string<Schemas['TaxType']>().defined(),
  includesCityPlanningTax: flag,
  municipalityCode: text,
  municipalityName: text,
  paymentNumber: text,
  fiscalYear: integer,
  period: text,
  dueDate: text,
  amountYen: integer,
});

export const savedTaxSlipListSchema = object({
  items: array(
    taxSlipSchema.shape({ id: text, qrPayload: text, isPaymentPending: flag })
  ).defined(),
  nextCursor: nullableText,
  lastUsedAccountId: nullableText,
});

const transactionBaseSchema = object({
  id: text,
  transactionNumber: text,
  idempotencyKey: nullableText,
  status: string<Transaction['status']>().defined(),
  isUnderReview: flag,
  reviewExpiresAt: nullableText,
  amountYen: integer,
  accountId: text,
  bankName: text,
  accountNumberLast4: text,
  failureCode: string<Schemas['FailureCode']>().nullable().defined(),
  failureMessage: nullableText,
  createdAt: text,
  completedAt: nullableText,
});

const TRANSACTION_SCHEMAS = {
  payment: transactionBaseSchema.shape({
    type: string<'payment'>().defined(),
    mode: string<Schemas['PaymentDetails']['mode']>().defined(),
    merchantCode: text,
    storeName: text,
    category: string<Schemas['MerchantCategory']>().default('other'),
    presentCodeId: nullableText,
    // Storage v1 knew only full refunds, and not their dates.
    refundedYen: integer.when(
      ['status', 'amountYen'],
      ([status, amountYen], schema) =>
        schema.default(status === 'refunded' ? amountYen : 0)
    ),
    refunds: array(
      object({ id: text, amountYen: integer, completedAt: text })
    ).default([]),
  }),
  transfer: transactionBaseSchema.shape({
    type: string<'transfer'>().defined(),
    destination: destinationSchema,
    resolvedName: text,
    message: text,
  }),
  incomingTransfer: transactionBaseSchema.shape({
    type: string<'incomingTransfer'>().defined(),
    senderName: text,
    message: text,
  }),
  taxPayment: transactionBaseSchema.concat(taxSlipSchema).shape({
    type: string<'taxPayment'>().defined(),
    receiptNo: nullableText,
  }),
};

export const transactionSchema = lazy(
  ({ type }: Transaction) => TRANSACTION_SCHEMAS[type]
);

export const accountTotalsSchema = object({
  month: text,
  items: array(object({ accountId: text, spentYen: integer })).defined(),
});

export const monthlyTotalSchema = object({
  month: text,
  spentYen: integer,
  receivedYen: integer,
});
