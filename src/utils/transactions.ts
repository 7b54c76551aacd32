import type { TFunction } from 'i18next';
import type { Destination, Schemas, Transaction } from '../types/api';
import type { StoredSubmission } from '../types/submission';
import { formatTaxTitle } from './formatTax';

/** A row of History: the server's transaction, or a submission that has none yet. */
export type HistoryEntry = Transaction | StoredSubmission;

export type DisplayStatus =
  Transaction['status'] | 'underReview' | 'received' | 'cancelled' | 'notSent';

/** The other side of a transaction. Without `category` or `taxType`, it has its type's general icon. */
export interface Counterparty {
  type: Transaction['type'];
  name: string;
  category?: Schemas['MerchantCategory'];
  taxType?: Schemas['TaxType'];
}

export function isTransaction(entry: HistoryEntry): entry is Transaction {
  return 'id' in entry;
}

export function getEntryKey(entry: HistoryEntry): string {
  return isTransaction(entry) ? entry.id : entry.idempotencyKey;
}

export function getDisplayStatus(entry: HistoryEntry): DisplayStatus {
  if (!isTransaction(entry)) {
    return entry.state === 'notSent' ? 'notSent' : 'pending';
  }
  if (entry.isUnderReview) {
    return 'underReview';
  }
  if (entry.failureCode === 'CANCELLED') {
    return 'cancelled';
  }
  return entry.type === 'incomingTransfer' ? 'received' : entry.status;
}

export function getRefundedYen(entry: HistoryEntry): number {
  return 'refundedYen' in entry ? entry.refundedYen : 0;
}

export function formatEntryTitle(t: TFunction, entry: HistoryEntry): string {
  if (!isTransaction(entry)) {
    return entry.title;
  }
  switch (entry.type) {
    case 'payment':
      return entry.storeName;
    case 'transfer':
      return entry.resolvedName;
    case 'incomingTransfer':
      return entry.senderName;
    case 'taxPayment':
      return formatTaxTitle(t, entry);
  }
}

export function getCounterparty(
  t: TFunction,
  entry: HistoryEntry
): Counterparty {
  return {
    type: entry.type,
    name: formatEntryTitle(t, entry),
    category: 'category' in entry ? entry.category : undefined,
    taxType: 'taxType' in entry ? entry.taxType : undefined,
  };
}

/** Returns what best tells the entry from others with its title. */
export function getEntryNote(entry: HistoryEntry): string | undefined {
  if (!isTransaction(entry)) {
    return undefined;
  }
  switch (entry.type) {
    case 'payment':
      return entry.memo;
    case 'taxPayment':
      return entry.memo ?? entry.municipalityName;
    case 'transfer':
    case 'incomingTransfer':
      return entry.memo ?? entry.message;
  }
}

export function getDestinationKey(destination: Destination): string {
  switch (destination.method) {
    case 'alias':
      return destination.aliasValue;
    case 'account':
      return [
        destination.bankCode,
        destination.branchCode,
        destination.accountType,
        destination.accountNumber,
      ].join();
    case 'providerId':
      return [destination.providerCode, destination.providerUserId].join();
    case 'request':
      return destination.requestToken;
  }
}

export function getSlipKey(slip: Schemas['TaxSlip']): string {
  return [
    slip.municipalityCode,
    slip.paymentNumber,
    slip.taxType,
    slip.fiscalYear,
    slip.period,
  ].join();
}

export function getCounterpartyKey(entry: HistoryEntry): string | undefined {
  if (!isTransaction(entry)) {
    return entry.counterpartyKey;
  }
  switch (entry.type) {
    case 'payment':
      return entry.merchantCode;
    case 'transfer':
      return getDestinationKey(entry.destination);
    case 'taxPayment':
      return getSlipKey(entry);
    case 'incomingTransfer':
      return undefined;
  }
}
