import { generateId } from '../../crypto.js';
import type { TransferDetails } from '../../types/transaction.js';
import { enqueueNotice } from '../notices/service.js';
import type { TransactionHandler } from '../transactions/handler.js';
import { savePayee } from './payeeRepository.js';
import { insertTransfer } from './repository.js';

export const transferHandler: TransactionHandler<TransferDetails> = {
  network: 'transfer',

  insertDetails: insertTransfer,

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
      await enqueueNotice(connection, user, 'transferReturned', now);
    }
  },
};
