import type { Dependencies } from '../../dependencies.js';
import type { GatewaySchemas } from '../../types/gateway.js';
import type { IncomingTransferDetails } from '../../types/transaction.js';
import { getAccount } from '../accounts/repository.js';
import { insertEvent } from '../events/repository.js';
import { createTransaction } from '../transactions/creation.js';
import { runWithUserLock } from '../users/service.js';
import { hasIncomingTransfer, insertIncomingTransfer } from './repository.js';

/** Records a credit that the network has already made, once for each `networkRef`. */
export async function recordIncomingTransfer(
  dependencies: Dependencies,
  { userId, accountId }: { userId: string; accountId: string },
  {
    networkRef,
    senderName,
    message,
    amountYen,
  }: GatewaySchemas['TransferReceivedWebhook']
): Promise<void> {
  await runWithUserLock(dependencies, userId, async (connection, user) => {
    if (await hasIncomingTransfer(connection, networkRef)) {
      return;
    }
    const now = dependencies.clock.now();
    const account = await getAccount(connection, accountId);
    const details: IncomingTransferDetails = {
      type: 'incomingTransfer',
      senderName,
      message,
    };
    const transaction = await createTransaction(
      connection,
      { user, account },
      {
        amountYen,
        status: 'completed',
        networkRef,
        createdAt: now,
        completedAt: now,
        details,
      }
    );
    await insertIncomingTransfer(connection, transaction);
    await insertEvent(connection, {
      userId: user.id,
      type: 'transferReceived',
      transactionId: transaction.id,
      createdAt: now,
    });
  });
}
