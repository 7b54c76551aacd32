import { generateId } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { addMilliseconds, MINUTE_MS } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import { assertKycApproved } from '../kyc/service.js';
import { getUser } from '../users/repository.js';
import {
  computeDestinationHash,
  parseDestination,
  type DestinationInput,
} from './destination.js';
import { findPayee } from './payeeRepository.js';
import {
  findRecipient,
  insertRecipient,
  type Recipient,
} from './recipientRepository.js';
import { getFirstTransferTime } from './repository.js';

const RECIPIENT_LIFETIME_MS = 10 * MINUTE_MS;

/** Lookups need an approved identity and are rate limited, because they disclose names. */
export async function resolveRecipient(
  { pool, clock, gateways, rateLimiters }: Dependencies,
  userId: string,
  input: DestinationInput
): Promise<Schemas['Recipient']> {
  assertKycApproved(await getUser(pool, userId));
  const destination = await parseDestination(gateways, input);
  await rateLimiters.recipientLookupsPerUser.countUse(userId);
  const lookup = await gateways.transfer.lookUpRecipient(destination);
  if (lookup.status === 'notFound') {
    throw destination.method === 'alias'
      ? new ApiError(
          'ALIAS_NOT_REGISTERED',
          'No account is registered for aliasValue',
          { field: 'aliasValue' }
        )
      : new ApiError(
          'RECIPIENT_NOT_FOUND',
          'No account exists at the destination'
        );
  }

  const destinationHash = computeDestinationHash(userId, destination);
  const recipient: Recipient = {
    id: generateId(),
    userId,
    destination,
    destinationHash,
    resolvedName: lookup.name,
    recipientToken: lookup.recipientToken,
    firstTransferAt: await getFirstTransferTime(
      pool,
      destinationHash,
      lookup.name
    ),
    expiresAt: addMilliseconds(clock.now(), RECIPIENT_LIFETIME_MS),
  };
  await insertRecipient(pool, recipient);
  const payee = await findPayee(pool, userId, destinationHash);
  return {
    recipientId: recipient.id,
    resolvedName: lookup.name,
    previousName:
      payee && payee.resolvedName !== lookup.name ? payee.resolvedName : null,
    destination,
  };
}

/** Another user's recipient is reported as expired, like one that has been purged. */
export async function getConfirmedRecipient(
  { pool, clock }: Dependencies,
  userId: string,
  recipientId: string
): Promise<Recipient> {
  const recipient = await findRecipient(pool, recipientId);
  if (recipient?.userId !== userId || recipient.expiresAt <= clock.now()) {
    throw new ApiError(
      'RECIPIENT_EXPIRED',
      `recipientId ${recipientId} is unknown or has expired`
    );
  }
  return recipient;
}
