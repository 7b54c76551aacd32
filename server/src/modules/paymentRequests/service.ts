import { randomBytes } from 'node:crypto';
import { generateId } from '../../crypto.js';
import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { parseTransferMessage } from '../../text/transferFields.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import { assertAccountActive, getUserAccount } from '../accounts/access.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { assertKycApproved, getApprovedIdentity } from '../kyc/service.js';
import {
  findRequest,
  insertRequest,
  lockRequest,
  updateCashShareCount,
  type PaymentRequest,
} from './repository.js';
import { assertSharesFree } from './shareService.js';
import { parseTerms } from './terms.js';

const REQUEST_LIFETIME_MS = 30 * DAY_MS;

/** Hexadecimal, because a chat app may leave a final `-` or `_` out of a link. */
function generateToken(): string {
  return randomBytes(16).toString('hex');
}

/** Another user's request is reported as missing. */
export async function getUserRequest(
  database: Queryable,
  { userId, requestId }: { userId: string; requestId: string },
  now: Date
): Promise<PaymentRequest> {
  const request = await findRequest(database, requestId, now);
  if (request?.userId !== userId) {
    throw createNotFoundError('Payment request', requestId);
  }
  return request;
}

export async function createPaymentRequest(
  dependencies: Dependencies,
  session: Session,
  input: Schemas['PaymentRequestInput']
): Promise<PaymentRequest> {
  const terms = parseTerms(input);
  const message = parseTransferMessage(input.message);
  await dependencies.rateLimiters.paymentRequestsPerUser.countUse(
    session.userId
  );
  return runWithSessionUser(dependencies, session, async (connection, user) => {
    assertKycApproved(user);
    assertAccountActive(
      await getUserAccount(connection, user.id, input.accountId)
    );
    const { fullNameKana } = await getApprovedIdentity(connection, user.id);
    const now = dependencies.clock.now();
    const request: PaymentRequest = {
      ...terms,
      id: generateId(),
      token: generateToken(),
      userId: user.id,
      accountId: input.accountId,
      requesterName: fullNameKana,
      message,
      cashShareCount: 0,
      status: 'open',
      createdAt: now,
      expiresAt: addMilliseconds(now, REQUEST_LIFETIME_MS),
    };
    await insertRequest(connection, request);
    return request;
  });
}

export function setCashShareCount(
  dependencies: Dependencies,
  session: Session,
  requestId: string,
  cashShareCount: number
): Promise<void> {
  return runWithSessionUser(dependencies, session, async (connection, user) => {
    const request = await getUserRequest(
      connection,
      { userId: user.id, requestId },
      dependencies.clock.now()
    );
    if (request.totalYen === null) {
      throw new ApiError(
        'INVALID_REQUEST',
        `Payment request ${requestId} is not a split`
      );
    }
    await lockRequest(connection, request.token);
    await assertSharesFree(
      connection,
      request,
      cashShareCount - request.cashShareCount
    );
    await updateCashShareCount(connection, requestId, cashShareCount);
  });
}
