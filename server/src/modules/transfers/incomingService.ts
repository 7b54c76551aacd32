import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import type { GatewaySchemas } from '../../types/gateway.js';
import type { IncomingTransferDetails } from '../../types/transaction.js';
import { findLink } from '../accounts/linkRepository.js';
import { getAccount } from '../accounts/repository.js';
import { insertEvent } from '../events/repository.js';
import { createTransaction } from '../transactions/creation.js';
import { lockUser } from '../users/repository.js';
import { hasIncomingTransfer, insertIncomingTransfer } from './repository.js';

/** Records a credit that the network has already made, once for each `networkRef`. */
export async function recordIncomingTransfer(
  { pool, clock }: Dependencies,
  {
    networkRef,
    authorizationReference,
    senderName,
    message,
    amountYen,
  }: GatewaySchemas['TransferReceivedWebhook']
): Promise<void> {
  const link = await findLink(pool, authorizationReference);
  if (!link) {
    throw createNotFoundError('Authorization', authorizationReference);
  }

  await runInTransaction(pool, async (connection) => {
    const user = await lockUser(connection, link.userId);
    if (await hasIncomingTransfer(connection, networkRef)) {
      return;
    }
    const now = clock.now();
    const account = await getAccount(connection, link.accountId);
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
