import type { components, operations } from '../api/schema';

export type Schemas = components['schemas'];

export type Credential = Schemas['Credential'];
export type Destination = Schemas['Destination'];
export type ErrorCode = Schemas['ErrorCode'];
export type Language = Schemas['Language'];
export type LinkedAccount = Schemas['LinkedAccount'];
export type SavedTaxSlip = Schemas['SavedTaxSlip'];
export type PaymentRequest = Schemas['PaymentRequest'];
export type MonthlyTotal = Schemas['MonthlyTotal'];
export type Transaction = Schemas['Transaction'];
export type User = Schemas['User'];
export type UserEvent = Schemas['UserEvent'];

export type TransactionOfType<Type extends Transaction['type']> = Extract<
  Transaction,
  { type: Type }
>;

export type ElNumber = operations['searchTaxSlips']['parameters']['query'];

export type RecipientQuery =
  operations['resolveRecipient']['parameters']['query'];

export type HistoryFilter = Omit<
  NonNullable<operations['listHistory']['parameters']['query']>,
  'cursor' | 'limit'
>;
