import type { Config } from '../../config.js';
import { generateId } from '../../crypto.js';
import type { Queryable } from '../../db/queries.js';
import type { Clock } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import type { GatewaySchemas } from '../../types/gateway.js';
import type { TransferDetails } from '../../types/transaction.js';
import type { TransactionHandler } from '../../types/transactionHandler.js';
import { findRequestByToken } from '../paymentRequests/repository.js';
import { reserveShare, settleShare } from '../paymentRequests/shareService.js';
import { enqueueSms } from '../sms/service.js';
import { getLinkedAccountDestination } from './destination.js';
import { savePayee } from './payeeRepository.js';
import { insertTransfer } from './repository.js';

type Destination = Schemas['Destination'];

/** Returns undefined if the request was cancelled or lost its account. A share that was reserved in time outlasts the expiry. */
async function findHeldDestination(
  dependencies: { pool: Queryable; config: Config; clock: Clock },
  destination: Destination
): Promise<GatewaySchemas['Destination'] | undefined> {
  if (destination.method !== 'request') {
    return destination;
  }
  const request = await findRequestByToken(
    dependencies.pool,
    destination.requestToken,
    dependencies.clock.now()
  );
  return request?.status === 'open' || request?.status === 'expired'
    ? getLinkedAccountDestination(dependencies, request.accountId)
    : undefined;
}

/** A request with an amount is one bill, so a payee saved from it could not be paid again. */
async function isReusable(
  database: Queryable,
  destination: Destination,
  now: Date
): Promise<boolean> {
  if (destination.method !== 'request') {
    return true;
  }
  const request = await findRequestByToken(
    database,
    destination.requestToken,
    now
  );
  return request?.amountYen === null;
}

export const transferHandler: TransactionHandler<TransferDetails> = {
  network: 'transfer',

  async insertDetails(connection, transfer) {
    const { destination } = transfer.details;
    await insertTransfer(connection, transfer);
    if (destination.method === 'request') {
      await reserveShare(connection, destination.requestToken, transfer);
    }
  },

  async recheckPayee(dependencies, { details }) {
    const destination = await findHeldDestination(
      dependencies,
      details.destination
    );
    const lookup =
      destination &&
      (await dependencies.gateways.transfer.lookUpRecipient(destination));
    const isSameRecipient =
      lookup?.status === 'found' && lookup.name === details.resolvedName;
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

  async handleResult(connection, transfer, user, now) {
    const { status, details } = transfer;
    const { destination } = details;
    if (destination.method === 'request') {
      await settleShare(connection, destination.requestToken, transfer);
    }
    if (
      status === 'completed' &&
      user.status !== 'deleted' &&
      (await isReusable(connection, destination, now))
    ) {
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
