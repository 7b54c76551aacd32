import type { Transaction } from '../../types/transaction.js';
import type {
  TransactionHandler,
  TransactionHandlers,
} from '../../types/transactionHandler.js';

export function getHandler(
  handlers: TransactionHandlers,
  { id, details }: Transaction
): TransactionHandler {
  if (details.type === 'incomingTransfer') {
    throw new Error(
      `Transaction ${id} is an incoming transfer, which is never submitted`
    );
  }
  return handlers[details.type];
}
