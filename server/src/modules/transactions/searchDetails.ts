import { toSearchText } from '../../text/search.js';
import type { TransactionDetails } from '../../types/transaction.js';

/** Keeps a search term from matching across two fields. */
const FIELD_SEPARATOR = '\u001F';

function listSearchFields(details: TransactionDetails): string[] {
  switch (details.type) {
    case 'transfer':
      return [details.resolvedName, details.message];
    case 'incomingTransfer':
      return [details.senderName, details.message];
    case 'taxPayment':
      return [details.municipalityName];
    // A merchant can be renamed, so a search reads its own row.
    case 'payment':
    case 'refund':
      return [];
  }
}

/** Returns the value of `transactions.search_details`. */
export function toSearchDetails(details: TransactionDetails): string {
  return toSearchText(listSearchFields(details).join(FIELD_SEPARATOR));
}
