import type { Network } from '../../types/gateway.js';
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

export function listNetworkTypes(
  handlers: TransactionHandlers,
  network: Network
): string[] {
  return Object.entries(handlers)
    .filter(([, handler]) => handler.network === network)
    .map(([type]) => type);
}
