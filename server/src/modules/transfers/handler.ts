import { generateId } from '../../crypto.js';
import type { TransferDetails } from '../../types/transaction.js';
import type { TransactionHandler } from '../../types/transactionHandler.js';
import { enqueueSms } from '../sms/service.js';
import { savePayee } from './payeeRepository.js';
import { insertTransfer } from './repository.js';

export const transferHandler: TransactionHandler<TransferDetails> = {
  network: 'transfer',

  insertDetails: insertTransfer,

  async recheckPayee({ gateways }, { details }) {
    const lookup = await gateways.transfer.lookUpRecipient(details.destination);
    const isSameRecipient =
      lookup.status === 'found' && lookup.name === details.resolvedName;
    return isSameRecipient ? undefined : 'RECIPIENT_UNAVAILABLE';
  },

  submitToNetwork({ transfer }, { id, amountYen, details }, getBankToken) {
    return transfer.submitTransfer({
      reference: id,
      bankToken: getBankToken(),
      recipientToken: details.recipientToken,
      amountYen,
      message: details.message,
    });
  },

  async handleResult(connection, { status, details }, user, now) {
    if (status === 'completed') {
      await savePayee(connection, {
        ...details,
        id: generateId(),
        userId: user.id,
        lastUsedAt: now,
      });
    } else if (status === 'returned') {
      await enqueueSms(connection, user, 'transferReturned', now);
    }
  },
};
