import { formatPhone } from '../sites/formatters.js';
import type { Schemas } from '../types/api.js';
import type { TransactionDetails } from '../types/transaction.js';
import { LABELS } from './labels.js';

export function formatCounterparty(details: TransactionDetails): string {
  switch (details.type) {
    case 'payment':
      return details.storeName;
    case 'transfer':
      return details.resolvedName;
    case 'incomingTransfer':
      return details.senderName;
    case 'taxPayment':
      return `${details.municipalityName} ${LABELS.taxType[details.taxType]}`;
    case 'refund':
      return '加盟店からの返金';
  }
}

export function formatDestination(destination: Schemas['Destination']): string {
  switch (destination.method) {
    case 'alias':
      return formatPhone(destination.aliasValue);
    case 'account':
      return `${destination.bankName} ${destination.branchName} ${LABELS.accountType[destination.accountType]} ${destination.accountNumber}`;
    case 'providerId':
      return `${destination.providerName} ${destination.providerUserId}`;
    case 'request':
      return '受け取りコード・リンク';
  }
}
