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
import { findLastTransfer, getFirstTransferTime } from './repository.js';

const RECIPIENT_LIFETIME_MS = 10 * MINUTE_MS;

function createLookupRefusal(method: DestinationInput['method']): ApiError {
  switch (method) {
    case 'alias':
      return new ApiError(
        'ALIAS_NOT_REGISTERED',
        'No account is registered for aliasValue',
        { field: 'aliasValue' }
      );
    case 'request':
      return new ApiError(
        'PAYMENT_REQUEST_ACCOUNT_UNAVAILABLE',
        "The network does not find the requester's account"
      );
    default:
      return new ApiError(
        'RECIPIENT_NOT_FOUND',
        'No account exists at the destination'
      );
  }
}

/** Lookups need an approved identity and are rate limited, because they disclose names. */
export async function resolveRecipient(
  dependencies: Dependencies,
  userId: string,
  input: DestinationInput
): Promise<Schemas['Recipient']> {
  const { pool, clock, gateways, rateLimiters } = dependencies;
  assertKycApproved(await getUser(pool, userId));
  const parsed = await parseDestination(dependencies, userId, input);
  const { destination, networkDestination } = parsed;
  await rateLimiters.recipientLookupsPerUser.countUse(userId);
  const lookup = await gateways.transfer.lookUpRecipient(networkDestination);
  if (lookup.status === 'notFound') {
    throw createLookupRefusal(destination.method);
  }

  const destinationHash = computeDestinationHash(
    userId,
    destination.method,
    parsed.identifyingFields
  );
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
  const lastTransfer = await findLastTransfer(
    pool,
    destinationHash,
    lookup.name
  );
  return {
    ...parsed.requestFields,
    recipientId: recipient.id,
    resolvedName: lookup.name,
    previousName:
      payee && payee.resolvedName !== lookup.name ? payee.resolvedName : null,
    destination,
    lastTransfer: lastTransfer
      ? { ...lastTransfer, completedAt: lastTransfer.completedAt.toISOString() }
      : null,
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
