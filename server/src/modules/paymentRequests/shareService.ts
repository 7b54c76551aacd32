import type { Connection, Queryable } from '../../db/queries.js';
import { ApiError, type ErrorCode } from '../../errors.js';
import type { Transaction } from '../../types/transaction.js';
import { getApprovedIdentity } from '../kyc/service.js';
import {
  findRequestByToken,
  lockRequest,
  type PaymentRequest,
} from './repository.js';
import {
  countShares,
  deleteShare,
  insertShare,
  markSharePaid,
} from './shareRepository.js';

const CLOSED_STATUS_CODES = {
  paid: 'PAYMENT_REQUEST_PAID',
  cancelled: 'PAYMENT_REQUEST_CANCELLED',
  expired: 'PAYMENT_REQUEST_EXPIRED',
  accountUnavailable: 'PAYMENT_REQUEST_ACCOUNT_UNAVAILABLE',
} satisfies Record<string, ErrorCode>;

/** A share is not free while its transfer is held or pending. */
export async function assertSharesFree(
  database: Queryable,
  { id, shareCount, cashShareCount }: PaymentRequest,
  requiredCount: number
): Promise<void> {
  if (shareCount === null) {
    return;
  }
  const freeCount =
    shareCount - cashShareCount - (await countShares(database, id));
  if (freeCount < requiredCount) {
    throw new ApiError(
      'PAYMENT_REQUEST_PAID',
      `The request has ${freeCount} free shares, of ${requiredCount} required`
    );
  }
}

/** Returns the request of `token`, or throws the reason why `payerId` cannot pay it. */
export async function getPayableRequest(
  database: Queryable,
  { token, payerId }: { token: string; payerId: string },
  now: Date
): Promise<PaymentRequest> {
  const request = await findRequestByToken(database, token, now);
  if (!request) {
    throw new ApiError('PAYMENT_REQUEST_NOT_FOUND', 'requestToken is unknown');
  }
  if (request.userId === payerId) {
    throw new ApiError('PAYMENT_REQUEST_OWN', 'The payer is the requester');
  }
  if (request.status !== 'open') {
    throw new ApiError(
      CLOSED_STATUS_CODES[request.status],
      `The request has the status "${request.status}"`
    );
  }
  await assertSharesFree(database, request, 1);
  return request;
}

async function storeShare(
  connection: Connection,
  request: PaymentRequest,
  transfer: Transaction
): Promise<void> {
  const payer = await getApprovedIdentity(connection, transfer.userId);
  await insertShare(connection, {
    transactionId: transfer.id,
    requestId: request.id,
    payerId: transfer.userId,
    payerName: payer.fullNameKana,
    amountYen: transfer.amountYen,
    isPaid: transfer.status === 'completed',
    createdAt: transfer.createdAt,
  });
}

/** Runs during admission, under the payer's lock. */
export async function reserveShare(
  connection: Connection,
  token: string,
  transfer: Transaction
): Promise<void> {
  await lockRequest(connection, token);
  const request = await getPayableRequest(
    connection,
    { token, payerId: transfer.userId },
    transfer.createdAt
  );
  if (request.amountYen !== null && request.amountYen !== transfer.amountYen) {
    throw new ApiError(
      'AMOUNT_MISMATCH',
      `amountYen ${transfer.amountYen} differs from the requested ${request.amountYen}`,
      { field: 'amountYen' }
    );
  }
  await storeShare(connection, request, transfer);
}

/**
 * Makes the share match the transfer's result, under the payer's lock. A transfer that is
 * corrected from failed to completed takes a share again, and throws if none is free.
 */
export async function settleShare(
  connection: Connection,
  token: string,
  transfer: Transaction
): Promise<void> {
  if (transfer.status !== 'completed') {
    await deleteShare(connection, transfer.id);
    return;
  }
  if (await markSharePaid(connection, transfer.id)) {
    return;
  }
  await lockRequest(connection, token);
  const request = await findRequestByToken(
    connection,
    token,
    transfer.createdAt
  );
  // A purged request has no shares to keep.
  if (request) {
    await assertSharesFree(connection, request, 1);
    await storeShare(connection, request, transfer);
  }
}
